import { createTestBundle } from '../../helpers/bundles';
import { listItemNames } from '../../helpers/libraryControls';
import { getPastTimestamp } from '../../helpers/getPastTimestamp';
import {
  findButton,
  findHeading,
  pressControl,
  renderApp,
} from '../../helpers/renderApp';

async function renderDeletedProject(ageInDays = 3) {
  const deletedAt = getPastTimestamp(ageInDays);
  const context = await renderApp({
    bundles: [createTestBundle({ deletedAt, diagrams: [{}] })],
  });
  await pressControl('Settings');
  await pressControl('Recently deleted');
  return context;
}

test('shows the remaining days and the contents of an item', async () => {
  await renderDeletedProject(29.5);

  expect(await findButton('Order to cash')).toHaveTextContent(
    /1 day left · 1 diagram/,
  );
});

test('purges an item at launch after 30 days', async () => {
  const { database } = await renderDeletedProject(30);

  expect(await findHeading('Nothing to restore')).toBeOnTheScreen();
  expect((await database.readLibrary()).projects).toEqual([]);
});

test('restores a project to the Library', async () => {
  await renderDeletedProject();

  await pressControl('Order to cash');
  await pressControl('Restore');
  await pressControl('Back');
  await pressControl('Back');

  expect(listItemNames()).toEqual(['Order to cash']);
});

test.each([
  ['Delete for good', 0],
  ['Cancel', 1],
])('answering "%s" leaves %i projects', async (answer, projectCount) => {
  const { database } = await renderDeletedProject();
  await pressControl('Order to cash');
  await pressControl('Delete for good');

  await pressControl(answer);

  expect((await database.readLibrary()).projects).toHaveLength(projectCount);
});

test('deletes all items for good', async () => {
  await renderDeletedProject();

  await pressControl('Delete all for good');
  await pressControl('Delete for good');

  expect(await findHeading('Nothing to restore')).toBeOnTheScreen();
});
