import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ErrorBoundary } from '../../src/components/common/ErrorBoundary';
import { Text } from '../../src/components/common/Text';
import { OverlayProvider } from '../../src/components/modals/OverlayProvider';
import { useOverlays } from '../../src/context/OverlayContext';
import { i18n } from '../../src/i18n';
import {
  PHONE_SIZE,
  pressControl,
  resizeWindow,
  typeText,
} from '../helpers/renderApp';

function Providers({ children }) {
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <OverlayProvider>{children}</OverlayProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

/** Renders a page, calls `showOverlay(overlays)` and returns its result. */
function renderOverlay(showOverlay) {
  let overlays;
  function Page() {
    overlays = useOverlays();
    return <Text>Page</Text>;
  }
  render(<Page />, { wrapper: Providers });
  let result;
  act(() => {
    result = showOverlay(overlays);
  });
  return result;
}

const showNamePrompt = overlays => overlays.showNamePrompt({ title: 'Rename' });

test('resolves a name without surrounding spaces', async () => {
  const result = renderOverlay(showNamePrompt);

  await typeText('Name', '  Clients ');
  await pressControl('Save');

  await expect(result).resolves.toBe('Clients');
});

test.each([
  ['a blank name', '   ', 'Enter a name'],
  ['a name of 101 characters', 'x'.repeat(101), 'Use at most 100 characters'],
])('rejects %s', async (_, name, expectedMessage) => {
  renderOverlay(showNamePrompt);

  await typeText('Name', name);
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('hides the page from screen readers while an overlay is open', () => {
  renderOverlay(showNamePrompt);

  expect(screen.queryByText('Page')).not.toBeOnTheScreen();
});

test('resolves undefined when the backdrop of a sheet is pressed', async () => {
  const result = renderOverlay(overlays =>
    overlays.showMenu({ items: [{ label: 'Copy' }] }),
  );

  fireEvent.press(screen.getByTestId('backdrop'));

  await expect(result).resolves.toBeUndefined();
});

test('gives a dialog no backdrop that a double tap could dismiss', () => {
  renderOverlay(showNamePrompt);

  expect(screen.queryByTestId('backdrop')).not.toBeOnTheScreen();
});

test('runs the chosen menu item', async () => {
  const onPress = jest.fn();
  renderOverlay(overlays =>
    overlays.showMenu({ items: [{ label: 'Copy', onPress }] }),
  );

  await pressControl('Copy');

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('turns a popover into a sheet when a rotation unmounts its button', () => {
  resizeWindow({ width: 834, height: 1194 });
  renderOverlay(overlays =>
    overlays.showMenu({
      items: [{ label: 'Copy' }],
      anchorRef: { current: null },
    }),
  );

  fireEvent(screen.getByTestId('popover'), 'layout', {
    nativeEvent: { layout: { width: 1194, height: 834 } },
  });

  expect(screen.queryByTestId('popover')).toBeNull();
  expect(screen.getByRole('button', { name: 'Copy' })).toBeOnTheScreen();
  resizeWindow(PHONE_SIZE);
});

test('mounts the app anew after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Page() {
    if (shouldThrow) {
      throw new Error('Render failed');
    }
    return <Text>Page</Text>;
  }
  render(
    <ErrorBoundary>
      <Page />
    </ErrorBoundary>,
    { wrapper: Providers },
  );
  shouldThrow = false;

  await pressControl('Back to projects');

  expect(screen.getByText('Page')).toBeOnTheScreen();
});
