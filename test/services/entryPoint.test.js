import { mockDevice, PLATFORMS } from './mocks/mockDevice';

const RECOVERY_TITLE = 'Your projects could not be opened';
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

describe.each(PLATFORMS)('index.js on %s', platform => {
  let device;
  let testingLibrary;

  /** Runs index.js and renders its root until the launch screen is hidden. */
  async function launchApp() {
    require('../../index');
    const { createElement } = require('react');
    const [Root] = device.expo.registerRootComponent.mock.lastCall;
    const screen = testingLibrary.render(createElement(Root));
    await testingLibrary.waitFor(
      () => expect(device.expo.hide).toHaveBeenCalled(),
      { timeout: 10000 },
    );
    return screen;
  }

  beforeEach(() => {
    // Hermes has no global crypto.
    delete globalThis.crypto;
    device = mockDevice(platform);
    // Required after the registry's reset, so that it shares React with the app.
    testingLibrary = require('@testing-library/react-native/pure');
  });
  afterEach(() => testingLibrary.cleanupAsync());

  test('lets uuid create ids', () => {
    require('../../index');
    expect(require('uuid').v4()).toMatch(UUID_PATTERN);
  });

  test('opens the Library', async () => {
    const screen = await launchApp();
    expect(await screen.findByText('Laneway')).toBeTruthy();
    expect(screen.queryByText(RECOVERY_TITLE)).toBeNull();
  });

  test('creates a project that is there after a restart', async () => {
    const screen = await launchApp();
    for (const name of ['New Project', 'Create']) {
      testingLibrary.fireEvent.press(
        await screen.findByRole('button', { name }),
      );
    }
    await screen.findByText('New diagram', {}, { timeout: 10000 });
    screen.unmount();

    const restartedScreen = await launchApp();

    expect(
      await restartedScreen.findByText(/^0 diagrams/, {}, { timeout: 10000 }),
    ).toBeTruthy();
  });

  test('opens the recovery screen when the database is corrupt', async () => {
    device.nativeModules.SQLite.open.mockImplementation(
      (options, onSuccess, onError) => onError(),
    );
    const screen = await launchApp();
    expect(screen.getByText(RECOVERY_TITLE)).toBeTruthy();
  });
});
