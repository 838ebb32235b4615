import {screen, waitFor} from '@testing-library/react-native';
import {useState} from 'react';
import {Keyboard, Modal, Platform} from 'react-native';
import {createPhoneDevice} from '../../../phone/index.js';
import {Button, Sheet} from '../../../src/components/index.js';
import {useToast} from '../../../src/hooks/index.js';
import {renderPart} from '../support/renderPart.js';
import {findButton, pressButton} from '../support/steps.js';

function ClosableSheet(props) {
  const [isVisible, setVisible] = useState(true);
  return (
    <Sheet {...props} visible={isVisible} onClose={() => setVisible(false)} />
  );
}

async function renderUnsavedSheet() {
  await renderPart(createPhoneDevice(), <ClosableSheet unsaved title="Note" />);
  await screen.findByText('Note');
}

test('discarding closes both the question and its sheet', async () => {
  await renderUnsavedSheet();
  await pressButton('Close');
  await pressButton('Discard');
  await waitFor(() => expect(screen.queryAllByRole('heading')).toHaveLength(0));
});

function ToastButton() {
  const toast = useToast();
  return <Button title="Save" onPress={() => toast('Saved')} />;
}

test('a toast is at the top while the keyboard is open', async () => {
  await renderPart(createPhoneDevice(), <ToastButton />);
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  await pressButton('Save');
  await screen.findByText('Saved');
  const toastFrame = screen.UNSAFE_getByProps({role: 'alert'}).parent;
  expect(toastFrame).toHaveStyle({top: 16});
});

if (Platform.OS === 'android') {
  test('the back button asks before it closes an unsaved sheet', async () => {
    await renderUnsavedSheet();
    screen.UNSAFE_getByType(Modal).props.onRequestClose();
    expect(await findButton('Discard')).toBeOnTheScreen();
  });
}

if (Platform.OS === 'ios') {
  test('a sheet is presented only after its sibling has closed', async () => {
    await renderPart(
      createPhoneDevice(),
      <>
        <ClosableSheet title="First" />
        <ClosableSheet title="Second" />
      </>,
    );
    await screen.findByText('First');
    await pressButton('Close');
    expect(screen.queryByText('Second')).toBeNull();
    expect(await screen.findByText('Second')).toBeOnTheScreen();
  });

  test('a question above a sheet is no nested Modal', async () => {
    await renderUnsavedSheet();
    await pressButton('Close');
    await findButton('Discard');
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });
}
