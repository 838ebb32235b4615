import {render, screen, userEvent} from '@testing-library/react-native';
import {Image} from 'expo-image';
import Video from 'react-native-video';
import {createPhoneDevice} from '../../../phone/index.js';
import {offlineCopy} from '../../../phone/media.js';
import {DateField, TimeField} from '../../../src/components/index.js';
import {phone} from '../support/phone.js';
import {pickInField} from '../support/pickers.js';
import {renderPart} from '../support/renderPart.js';

const onChange = jest.fn();
let device;
beforeEach(() => {
  device = createPhoneDevice();
});

test.each([0, 23])('a day picked at hour %i stays that day', async (hour) => {
  await renderPart(
    device,
    <DateField label="Start" value="2027-02-15" onChange={onChange} />,
  );
  expect(screen.getByText(/Mon, Feb 15/)).toBeVisible();

  const picker = await pickInField('Start', new Date(2027, 2, 1, hour));
  expect(picker.value.getDate()).toBe(15);
  expect(onChange.mock.calls).toEqual([['2027-03-01']]);
});

test('an empty date opens on a day that is allowed', async () => {
  await renderPart(
    device,
    <DateField label="Until" min="2999-05-04" onChange={onChange} />,
  );
  const {value} = await pickInField('Until', new Date(2999, 4, 9));
  expect(value.toDateString()).toBe('Sat May 04 2999');
});

test('a time is shown in the phone’s format, picked as HH:MM, and can be cleared', async () => {
  await renderPart(
    device,
    <TimeField label="Time" value="19:05" clearable onChange={onChange} />,
  );
  expect(screen.getByText('19:05')).toBeVisible();

  await pickInField('Time', new Date('2027-03-14T02:30Z'));
  await userEvent.press(screen.getByRole('button', {name: 'Clear Time'}));
  expect(onChange.mock.calls).toEqual([['02:30'], [null]]);
});

describe.each([
  ['Image', Image],
  ['Video', Video],
])('%s', (name, Native) => {
  async function sourceFor(uri) {
    const Part = device[name];
    await device.credentials.save('secret');
    render(<Part uri={uri} />);
    return screen.UNSAFE_getByType(Native).props.source;
  }

  test('sends the token to our server and to no other', async () => {
    expect(await sourceFor('/media/a.mp4')).toEqual({
      uri: 'https://stepwell.test/media/a.mp4',
      headers: {Authorization: 'Bearer secret'},
    });
    expect(await sourceFor('https://other.test/a')).toEqual({
      uri: 'https://other.test/a',
    });
  });

  test('prefers the offline copy, which keeps its ending', async () => {
    offlineCopy('/media/a.mp4').write('video');
    expect((await sourceFor('/media/a.mp4')).uri).toMatch(/^file:.*\.mp4$/);
  });

  test('previews a picked file', async () => {
    phone.nextFile = {name: 'a.mov', type: 'video/quicktime', content: 'video'};
    const {uri} = await device.files.pickVideo();
    expect((await sourceFor(uri)).uri).toMatch(/^file:.*\.mov$/);
  });
});
