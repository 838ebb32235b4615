import {render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import App from '../../../src/App.js';
import {OverlayHost} from '../../../src/components/overlays/OverlayProvider.js';
import {NowProvider} from '../../../src/hooks/useNow.js';
import StoreProvider from '../../../src/StoreProvider.js';

/** Renders `part` with all that the app provides, in place of its screens. */
export async function renderPart(device, part) {
  const Root = () => (
    <device.Root>
      <NowProvider>
        <StoreProvider>
          <View testID="part">{part}</View>
        </StoreProvider>
      </NowProvider>
      <OverlayHost />
    </device.Root>
  );
  render(<App device={{...device, Root}} />);
  await screen.findByTestId('part');
}
