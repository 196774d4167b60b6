import { EXAMPLES } from '../../../src/diagram/examples';
import { createExampleBundle } from '../../../src/diagram/examples/createExampleBundle';
import { getIconPath } from '../../../src/diagram/icons/iconLibrary';
import { createModel } from '../../../src/diagram/model/entities';
import { listEdges, listObjects } from '../../../src/diagram/model/queries';
import {
  getNotation,
  NOTATIONS,
} from '../../../src/diagram/notations/registry';
import { computeScene } from '../../../src/diagram/scene/computeScene';

const bundle = createExampleBundle();

function listIds({ project, attributeDefinitions, models }) {
  const entities = models.flatMap(model => [
    model.diagram,
    ...listObjects(model),
    ...listEdges(model),
  ]);
  return [project, ...attributeDefinitions, ...entities].map(({ id }) => id);
}

test('has one diagram of each type', () => {
  expect(bundle.models.map(({ diagram }) => diagram.type).sort()).toEqual(
    NOTATIONS.map(({ type }) => type).sort(),
  );
});

test('begins with a process landscape that links to every other diagram', () => {
  const [landscape, ...otherModels] = bundle.models;
  const linkedIds = listObjects(landscape).flatMap(
    object => object.linkedDiagramId ?? [],
  );
  expect(landscape.diagram.type).toBe('processLandscape');
  expect(new Set(linkedIds)).toEqual(
    new Set(otherModels.map(({ diagram }) => diagram.id)),
  );
});

test('numbers the diagrams in order', () => {
  expect(bundle.models.map(({ diagram }) => diagram.order)).toEqual([
    ...EXAMPLES.keys(),
  ]);
});

test('two bundles share no id', () => {
  const ids = new Set(listIds(bundle));
  expect(listIds(createExampleBundle()).filter(id => ids.has(id))).toEqual([]);
});

describe.each(EXAMPLES)('the $type example', example => {
  const notation = getNotation(example.type);
  const model = bundle.models[EXAMPLES.indexOf(example)];
  const objects = listObjects(model);
  const edges = listEdges(model);

  test('has 10 to 25 objects', () => {
    expect(objects.length).toBeGreaterThanOrEqual(10);
    expect(objects.length).toBeLessThanOrEqual(25);
  });

  test('obeys the connection rules', () => {
    const refusals = edges.map(edge =>
      notation.validateConnection(
        createModel(
          model.diagram,
          objects,
          edges.filter(other => other !== edge),
        ),
        model.objects[edge.sourceId],
        model.objects[edge.targetId],
        edge.edgeType,
      ),
    );
    expect(refusals.filter(Boolean)).toEqual([]);
  });

  test('obeys the parent rules', () => {
    const refusals = objects.map(object =>
      notation.validateParent(
        model,
        object,
        model.objects[object.parentId] ?? null,
      ),
    );
    expect(refusals.filter(Boolean)).toEqual([]);
  });

  test('has no warning', () => {
    expect(notation.listWarnings(model)).toEqual([]);
  });

  test('keeps every parent, link and attribute value when it gets fresh ids', () => {
    const countReferences = ({ parentId, linkedDiagramId, attributes = {} }) =>
      [parentId, linkedDiagramId, ...Object.keys(attributes)].filter(Boolean)
        .length;
    expect(objects.map(countReferences)).toEqual(
      example.objects.map(countReferences),
    );
  });

  test('uses only icons of the library', () => {
    expect(
      objects
        .map(({ iconId }) => iconId)
        .filter(iconId => iconId && !getIconPath(iconId)),
    ).toEqual([]);
  });

  test('lays out with finite bounds', async () => {
    const { items } = await computeScene(model, ['en']);
    expect(
      items.filter(
        ({ bounds }) => !Object.values(bounds).every(Number.isFinite),
      ),
    ).toEqual([]);
  });
});
