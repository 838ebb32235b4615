import {act, screen, userEvent} from '@testing-library/react-native';
import {createPhoneDevice} from '../../../phone/index.js';
import {photoOutput} from '../support/nativeModules.js';
import {phone} from '../support/phone.js';
import {renderPart} from '../support/renderPart.js';

const press = (name) => userEvent.press(screen.getByLabelText(name));

async function openCamera() {
  const device = createPhoneDevice();
  await renderPart(device);
  phone.nextFile = {name: 'shot.jpg', content: 'a knee'};
  let photo;
  await act(async () => void (photo = device.files.takePhoto()));
  await screen.findByRole('button', {name: 'Close camera'});
  return {photo};
}

test('the shutter gives the photo and closes the camera', async () => {
  const {photo} = await openCamera();
  await press('Flash');
  await press('Take photo');

  expect(await photo).toMatchObject({
    name: 'shot.jpg',
    type: 'image/jpeg',
    size: 6,
  });
  expect(photoOutput.capturePhotoToFile).toHaveBeenCalledWith(
    {flashMode: 'on'},
    {},
  );
  expect(screen.queryByLabelText('Take photo')).toBeNull();
});

test('a camera with no flash is never asked to fire one', async () => {
  await openCamera();
  await press('Flash');
  await press('Switch camera');
  expect(screen.queryByLabelText('Flash')).toBeNull();

  await press('Take photo');
  expect(photoOutput.capturePhotoToFile).toHaveBeenCalledWith(
    {flashMode: 'off'},
    {},
  );
});

test('a photo that fails can be taken again', async () => {
  const {photo} = await openCamera();
  photoOutput.capturePhotoToFile.mockRejectedValueOnce(new Error('Busy'));
  await press('Take photo');
  expect(screen.getByRole('alert')).toHaveTextContent(/wasn’t taken/);

  await press('Take photo');
  expect(await photo).toMatchObject({name: 'shot.jpg'});
});

test('with no camera it says so, and closing gives null', async () => {
  phone.cameras = {};
  const {photo} = await openCamera();
  expect(screen.getByRole('alert')).toHaveTextContent(/No camera/);
  expect(screen.getByLabelText('Take photo')).toBeDisabled();

  await press('Close camera');
  expect(await photo).toBeNull();
});

test.each(['takePhoto', 'filmVideo'])(
  '%s explains a refused permission',
  async (action) => {
    phone.answer = 'blocked';
    await expect(createPhoneDevice().files[action]()).rejects.toMatchObject({
      code: 'permission_denied',
      message: expect.stringContaining('settings'),
    });
  },
);
