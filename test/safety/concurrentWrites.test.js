import { updateObject } from '../../src/diagram/model/draft';
import { deleteElement } from '../../src/diagram/operations/deleteElement';
import { setLabel } from '../../src/diagram/operations/setLabel';
import { saveAttributeValue } from '../../src/features/attributes/attributesThunks';
import {
  addLanguage,
  removeLanguage,
  saveTranslation,
  setDefaultLanguage,
} from '../../src/features/languages/languagesThunks';
import { listProjectTexts } from '../../src/features/languages/listProjectTexts';
import { copyDiagram } from '../../src/features/library/copyThunks';
import {
  deleteItem,
  purgeDeletedItems,
  restoreItem,
} from '../../src/features/library/deletionThunks';
import {
  addFolder,
  moveItem,
  renameDiagram,
} from '../../src/features/library/libraryThunks';
import { loadBundle } from '../../src/features/storage/storageThunks';
import {
  blockWrites,
  DIAGRAM_ITEM,
  FOLDER_ITEM,
  openStore,
  PROJECT_ITEM,
} from './storeTestKit';

let context;
let dispatch;
let initialBundle;

const findText = textKey =>
  listProjectTexts(initialBundle).find(({ key }) => key === textKey);
const readStep = async id => (await context.readStoredModel()).objects[id];
const readProject = () => context.database.readEntity('projects', 'project');

beforeEach(async () => {
  context = await openStore();
  ({ dispatch } = context);
  initialBundle = await dispatch(loadBundle('project'));
});

describe('an edit while a translation of the same object is being written', () => {
  async function editDuringWrite(operation, ...parameters) {
    const unblockWrites = blockWrites(context.connection);
    const write = dispatch(
      saveTranslation(findText('Ship/label'), 'de', 'Senden'),
    );
    await new Promise(setImmediate);
    context.editDiagram(operation, 'Ship', ...parameters);
    unblockWrites();
    await write;
  }

  test.each([
    ['keeps both languages', 'en', 'Send', { en: 'Send', de: 'Senden' }],
    [
      'wins in the same language',
      'de',
      'Liefern',
      { en: 'Ship', de: 'Liefern' },
    ],
  ])('%s', async (title, language, text, expectedLabel) => {
    await editDuringWrite(setLabel, language, text);

    expect(context.getModel().objects.Ship.label).toEqual(expectedLabel);
    expect((await readStep('Ship')).label).toEqual(expectedLabel);
  });

  test('can delete the object', async () => {
    await editDuringWrite(deleteElement);

    expect(Object.keys(context.getModel().objects)).toEqual(['Check']);
    expect(await readStep('Ship')).toBeUndefined();
  });
});

describe('a list that was loaded before an edit', () => {
  test('saves a translation beside the newer label', async () => {
    context.renameStep('Ship', 'Send');

    await dispatch(saveTranslation(findText('Ship/label'), 'de', 'Senden'));

    expect((await readStep('Ship')).label).toEqual({
      en: 'Send',
      de: 'Senden',
    });
  });

  test('saves an attribute value beside the newer one', async () => {
    const [{ diagram, objects }] = initialBundle.models;
    context.editDiagram(updateObject, 'Ship', { attributes: { owner: 'Bo' } });

    await dispatch(
      saveAttributeValue('system', {
        diagram,
        object: objects.Ship,
        value: 'ERP',
      }),
    );

    expect((await readStep('Ship')).attributes).toEqual({
      owner: 'Bo',
      system: 'ERP',
    });
  });
});

test.each([
  ['diagrams', 'details', 'Details'],
  ['attributeDefinitions', 'owner', 'owner'],
])(
  'a name in %s stays whole when its only language is erased',
  async (table, id, name) => {
    const projectText = findText(`${id}/name`);

    dispatch(saveTranslation(projectText, 'en', name[0]));
    await dispatch(saveTranslation(projectText, 'en', ''));

    expect((await context.database.readEntity(table, id)).name).toEqual({
      en: name,
    });
  },
);

test('languages that are added at the same time are each stored once', async () => {
  await Promise.all(
    ['fr', 'pl', 'fr'].map(code => dispatch(addLanguage('project', code))),
  );

  expect((await readProject()).languages).toEqual(['en', 'de', 'fr', 'pl']);
});

test('a language that is just becoming the default is not removed', async () => {
  await Promise.allSettled([
    dispatch(setDefaultLanguage('project', 'de')),
    dispatch(removeLanguage(initialBundle.project, 'de')),
  ]);

  expect(await readProject()).toMatchObject({
    languages: ['en', 'de'],
    defaultLanguage: 'de',
  });
});

test.each([FOLDER_ITEM, PROJECT_ITEM, DIAGRAM_ITEM])(
  'a purge spares a $id that is just being restored',
  async item => {
    await dispatch(deleteItem(item));

    await Promise.all([
      dispatch(restoreItem(item)),
      dispatch(purgeDeletedItems()),
    ]);

    expect(
      await context.database.readEntity(item.table, item.id),
    ).toMatchObject({ deletedAt: null });
  },
);

test('a copy keeps a language that is just being added to its project', async () => {
  await Promise.all([
    dispatch(copyDiagram('details', 'project')),
    dispatch(addLanguage('project', 'fr')),
  ]);

  expect((await readProject()).languages).toEqual(['en', 'de', 'fr']);
});

test('renaming a diagram keeps a translation that is just being written', async () => {
  const projectText = findText('details/name');

  await Promise.all([
    dispatch(saveTranslation(projectText, 'de', 'Einzelheiten')),
    dispatch(renameDiagram(projectText.diagram, 'en', 'Weighing')),
  ]);

  expect((await context.readStoredModel('details')).diagram.name).toEqual({
    en: 'Weighing',
    de: 'Einzelheiten',
  });
});

describe('a move', () => {
  const archiveItem = { table: 'folders', id: 'archive' };

  beforeEach(() => dispatch(addFolder({ id: 'archive', name: 'Archive' })));

  test('is refused when it would close a cycle with a pending one', async () => {
    dispatch(moveItem(FOLDER_ITEM, 'archive'));

    await expect(dispatch(moveItem(archiveItem, 'folder'))).rejects.toThrow(
      'inside the moved folder',
    );
  });

  test('is refused when its target is just being deleted', async () => {
    dispatch(deleteItem(archiveItem));

    await expect(dispatch(moveItem(PROJECT_ITEM, 'archive'))).rejects.toThrow(
      'is deleted',
    );
  });
});
