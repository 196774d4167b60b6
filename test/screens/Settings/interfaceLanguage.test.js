import { screen } from '@testing-library/react-native';
import { i18n } from '../../../src/i18n';
import { setAppState } from '../../helpers/appState';
import { createTestBundle } from '../../helpers/bundles';
import { createTestServices } from '../../helpers/createTestServices';
import {
  pressControl,
  renderApp,
  startApp,
  typeText,
} from '../../helpers/renderApp';

async function switchToGerman() {
  await pressControl('Settings');
  await pressControl('Interface');
  await pressControl('Deutsch');
}

test('starts in the device language', async () => {
  const { services } = await createTestServices();
  services.locale.setLanguageTags(['fr-CA']);

  await startApp(services);

  expect(await screen.findByText('Aucun projet')).toBeOnTheScreen();
});

test('follows a change of the device language, and keeps an open form', async () => {
  const { services } = await renderApp();
  await pressControl('New Project');
  await typeText('Name', 'Returns');

  await setAppState('background');
  services.locale.setLanguageTags(['fr-FR']);
  await setAppState('active');

  expect(screen.getByLabelText('Nom')).toHaveDisplayValue('Returns');
});

test('applies the language chosen in Settings immediately', async () => {
  await renderApp();

  await switchToGerman();

  expect(await screen.findByText('Erscheinungsbild')).toBeOnTheScreen();
});

test('keeps the language chosen in Settings after a restart', async () => {
  const { services } = await renderApp();
  await switchToGerman();
  screen.unmount();
  // The instance outlives the unmount, whereas a new process starts in English.
  await i18n.changeLanguage('en');

  await startApp(services);

  expect(await screen.findByText('Noch keine Projekte')).toBeOnTheScreen();
});

test('formats dates in the interface language, not the device language', async () => {
  await renderApp({
    bundles: [createTestBundle({ updatedAt: '2020-10-15T12:00:00.000Z' })],
  });

  await switchToGerman();
  await pressControl('Zurück');

  expect(await screen.findByText(/15\. Okt\. 2020/)).toBeOnTheScreen();
});
