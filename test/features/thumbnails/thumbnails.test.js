import { createExampleBundle } from '../../../src/diagram/examples/createExampleBundle';
import { getNotation } from '../../../src/diagram/notations/registry';
import { computeScene } from '../../../src/diagram/scene/computeScene';
import { PAINTS } from '../../../src/diagram/shapes/paints';
import { createThumbnailLoader } from '../../../src/features/thumbnails/createThumbnailLoader';
import { drawThumbnail } from '../../../src/features/thumbnails/drawThumbnail';
import {
  createStepChain,
  createTestBundle,
  createTestModel,
} from '../../helpers/bundles';
import { createTestStore } from '../../helpers/createTestServices';

const FILE_PATH = '/cache/thumbnails/diagram/thumbnail.json';

describe('drawThumbnail', () => {
  const drawModel = async model =>
    drawThumbnail(await computeScene(model, ['en']));

  test('draws nothing for an empty diagram', async () => {
    expect(await drawModel(createTestModel())).toBeNull();
  });

  test('merges 5,000 objects into one path', async () => {
    const { fields } = getNotation('businessMap').getFirstItem(
      createTestModel({ type: 'businessMap' }),
    );
    const objects = Array.from({ length: 5000 }, () => fields);

    const { primitives } = await drawModel(
      createTestModel({ type: 'businessMap', objects }),
    );

    expect(primitives).toHaveLength(1);
  });

  test('shows only the start of a long linear flow', async () => {
    const labels = Array.from({ length: 200 }, (_, index) => `Step ${index}`);

    const { width, height, primitives } = await drawModel(
      createTestModel(createStepChain(labels)),
    );

    expect(height / width).toBeLessThanOrEqual(2);
    expect(primitives.length).toBeGreaterThan(4);
  });

  test.each(
    createExampleBundle().models.map(model => [model.diagram.type, model]),
  )(
    'draws the %s example in at most 100 paths, with paints of the theme',
    async (_, model) => {
      const { primitives } = await drawModel(model);

      const paints = primitives.flatMap(({ fill, stroke }) => [fill, stroke]);
      expect(primitives.length).toBeLessThanOrEqual(100);
      expect(paints.filter(paint => !PAINTS.dark[paint])).toEqual([]);
    },
  );
});

describe('createThumbnailLoader', () => {
  /** Each call of `loadAfterLaunch` uses a new loader, which has nothing in memory. */
  async function setUpLoader() {
    const { store, services, connection } = await createTestStore({
      bundles: [createTestBundle({ diagrams: [createStepChain(['Receive'])] })],
    });
    const { fileSystem } = services;
    const queryListener = jest.fn();
    connection.setStatementListener(queryListener);
    const loadAfterLaunch = (changes, signal = new AbortController().signal) =>
      createThumbnailLoader(store, fileSystem).loadThumbnail(
        { ...store.getState().library.diagrams.diagram, ...changes },
        signal,
      );
    return { fileSystem, queryListener, loadAfterLaunch };
  }

  test('reads an unchanged diagram from the cache directory', async () => {
    const { queryListener, loadAfterLaunch } = await setUpLoader();
    const thumbnail = await loadAfterLaunch();
    queryListener.mockClear();

    expect(await loadAfterLaunch()).toEqual(thumbnail);
    expect(queryListener).not.toHaveBeenCalled();
  });

  test('replaces the file of a diagram that has changed', async () => {
    const { fileSystem, loadAfterLaunch } = await setUpLoader();
    const updatedAt = '2099-01-01T00:00:00.000Z';
    await loadAfterLaunch();

    expect(await loadAfterLaunch({ updatedAt })).toMatchObject({ updatedAt });
    expect(fileSystem.listPaths('/cache')).toEqual([FILE_PATH]);
  });

  test.each([
    [
      'its file is damaged',
      fileSystem => fileSystem.addFile(FILE_PATH, '{"upd'),
    ],
    ['the disk is full', fileSystem => fileSystem.setDiskFull(true)],
  ])('draws a thumbnail when %s', async (_, prepareFileSystem) => {
    const { fileSystem, loadAfterLaunch } = await setUpLoader();
    prepareFileSystem(fileSystem);

    const { drawing } = await loadAfterLaunch();

    expect(drawing.primitives).toHaveLength(2);
  });

  test('does not read a diagram whose request was aborted', async () => {
    const { queryListener, loadAfterLaunch } = await setUpLoader();
    const controller = new AbortController();

    const result = loadAfterLaunch({}, controller.signal);
    controller.abort();

    expect(await result).toBeNull();
    expect(queryListener).not.toHaveBeenCalled();
  });
});
