import {
  deleteItem,
  purgeItem,
} from '../../src/features/library/deletionThunks';
import {
  createSeed,
  DIAGRAM_ITEM,
  FOLDER_ITEM,
  LINKED_DIAGRAM_ITEM,
  openStore,
  PROJECT_ITEM,
} from './storeTestKit';

const DRAFT = { text: 'Call the customer' };

async function readDraftAfterPurge(item) {
  const { dispatch, database } = await openStore({
    ...createSeed(),
    settings: { 'wizardDraft:diagram': DRAFT },
  });
  await dispatch(deleteItem(item));
  await dispatch(purgeItem(item));
  return (await database.readEntity('settings', 'wizardDraft:diagram')).value;
}

test.each([FOLDER_ITEM, PROJECT_ITEM, DIAGRAM_ITEM])(
  'purging a $id erases the wizard draft in it',
  async item => {
    expect(await readDraftAfterPurge(item)).toBeNull();
  },
);

test('purging a diagram keeps the wizard draft of another', async () => {
  expect(await readDraftAfterPurge(LINKED_DIAGRAM_ITEM)).toEqual(DRAFT);
});
