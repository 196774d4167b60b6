import { findButton, findHeading, renderApp } from '../helpers/renderApp';

test('a fresh install shows the empty Library with New Project and Import', async () => {
  await renderApp();

  expect(await findHeading('No projects yet')).toBeOnTheScreen();
  expect(await findButton('New Project')).toBeEnabled();
  expect(await findButton('Import')).toBeEnabled();
});
