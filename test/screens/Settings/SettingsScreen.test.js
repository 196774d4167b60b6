import { screen } from '@testing-library/react-native';
import manifest from '../../../package.json';
import licenses from '../../../src/assets/licenses/licenses.generated.json';
import { failWrites } from '../../helpers/failWrites';
import { DISK_FULL_MESSAGE } from '../../helpers/libraryControls';
import {
  findButton,
  pressControl,
  renderApp,
  silenceNextWarning,
  startApp,
} from '../../helpers/renderApp';

async function renderSettings(seed) {
  const context = await renderApp(seed);
  await pressControl('Settings');
  return context;
}

test('changes the interface language from System to a chosen one', async () => {
  await renderSettings();
  expect(await findButton('Interface')).toHaveTextContent(/System/);

  await pressControl('Interface');
  await pressControl('English');

  expect(await findButton('Interface')).toHaveTextContent(/English/);
});

test('applies the dark appearance at once', async () => {
  await renderSettings();

  await pressControl('Appearance');
  await pressControl('Dark');

  expect(screen.getByText('Appearance')).toHaveStyle({ color: '#ECF1F2' });
});

test('applies the appearance to system pickers and sheets', async () => {
  const { services } = await renderSettings();

  await pressControl('Appearance');
  await pressControl('Dark');

  expect(services.display.getAppearance()).toBe('dark');
});

test('keeps presentation mode after a restart', async () => {
  const { services } = await renderSettings();
  await pressControl('Presentation mode', 'switch');

  screen.unmount();
  await startApp(services);
  await pressControl('Settings');

  expect(screen.getByRole('switch')).toBeChecked();
});

test('leaves a setting unchanged when the write fails', async () => {
  const { connection } = await renderSettings();
  failWrites(connection);
  silenceNextWarning();

  await pressControl('Presentation mode', 'switch');

  expect(await screen.findByText(DISK_FULL_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('adds a language for new projects', async () => {
  await renderSettings();
  await pressControl('New projects');

  await pressControl(/^Add/);
  await pressControl(/Deutsch/);
  await pressControl('Back');

  expect(await screen.findByText('English, Deutsch')).toBeOnTheScreen();
});

describe('About, from scripts/generateLicenses.js', () => {
  test('shows the version of package.json', async () => {
    await renderSettings();

    await pressControl('About and licenses');

    expect(screen.getByText(`Version ${manifest.version}`)).toBeOnTheScreen();
  });

  test('shows the text of a license', async () => {
    await renderSettings();
    await pressControl('About and licenses');

    await pressControl('Nunito Sans');

    expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
  });

  test('lists every production dependency', () => {
    const names = licenses.packages.map(({ name }) => name);

    expect(
      Object.keys(manifest.dependencies).filter(name => !names.includes(name)),
    ).toEqual([]);
  });
});
