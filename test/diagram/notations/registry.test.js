import { buildModel } from '../../../src/diagram/model/buildModel';
import {
  NOTATION_GROUPS,
  NOTATIONS,
} from '../../../src/diagram/notations/registry';
import { findMatchingItem } from '../../../src/diagram/operations/paletteItems';
import { drawSymbol } from '../../../src/diagram/scene/drawSymbol';
import { PAINTS } from '../../../src/diagram/shapes/paints';
import english from '../../../src/i18n/locales/en';
import { drawObject } from './flow/flowTestKit';

const LABELS = ['', 'Check order', 'Check every delivered item '.repeat(8)];

function isTranslated(key) {
  const text = key?.split('.').reduce((node, name) => node?.[name], english);
  return typeof text === 'string';
}

function isDrawable({ kind, d, x, y, fill, stroke, transform }) {
  const hasGeometry =
    kind === 'path'
      ? typeof d === 'string' && stroke in PAINTS.light
      : Number.isFinite(x + y);
  return (
    hasGeometry &&
    fill in PAINTS.light &&
    !/NaN|Infinity|undefined/.test([d, transform].join())
  );
}

function expectDrawable(primitives) {
  expect(primitives.length).toBeGreaterThan(0);
  expect(primitives.filter(primitive => !isDrawable(primitive))).toEqual([]);
}

test('object type names are unique across notations', () => {
  const names = NOTATIONS.flatMap(({ objectTypes }) =>
    Object.keys(objectTypes),
  );
  expect(names.filter((name, index) => names.indexOf(name) < index)).toEqual(
    [],
  );
});

describe.each(NOTATIONS)('$type', notation => {
  const { type, objectTypes, edgeTypes, templates } = notation;
  const buildDiagram = fields =>
    buildModel({ type, layoutDirection: notation.defaultDirection, ...fields });
  const emptyModels = [
    {},
    ...templates.map(({ id }) => ({ templateId: id })),
  ].map(builtIn => buildDiagram({ builtIn }));
  const items = emptyModels.flatMap(model => notation.listPaletteItems(model));

  function listChoiceOptions(item) {
    const model = buildDiagram({ objects: [{ id: 'object', ...item.fields }] });
    return objectTypes[item.fields.objectType].fields.flatMap(
      field => field.listOptions?.(model.objects.object, model) ?? [],
    );
  }

  test('belongs to a group of the type picker', () => {
    expect(NOTATION_GROUPS).toContain(notation.group);
  });

  test('has English text for every key', () => {
    const elementTypes = [
      ...Object.values(objectTypes),
      ...Object.values(edgeTypes),
    ];
    const namedParts = [
      notation,
      ...templates,
      ...items,
      ...items.flatMap(listChoiceOptions),
      ...emptyModels.flatMap(model => notation.listEdgeItems(model)),
      ...elementTypes,
      ...elementTypes.flatMap(({ fields, shapeOptions = [] }) => [
        ...fields,
        ...shapeOptions,
      ]),
    ];
    const keys = [
      notation.shortNameKey,
      notation.purposeKey,
      ...namedParts.map(part => part.nameKey),
      ...items.map(item => item.groupKey),
    ];
    expect(keys.filter(key => !isTranslated(key))).toEqual([]);
  });

  test('offers exactly its object types in the palette', () => {
    expect(new Set(items.map(item => item.fields.objectType))).toEqual(
      new Set(Object.keys(objectTypes)),
    );
  });

  test('offers a first item and a successor for every item', () => {
    const successors = items.map(item => {
      const model = buildDiagram({
        objects: [{ id: 'object', ...item.fields }],
      });
      return notation.getSuccessorItem(model, model.objects.object);
    });
    for (const item of [notation.getFirstItem(emptyModels[0]), ...successors]) {
      expect(objectTypes).toHaveProperty(item.fields.objectType);
    }
  });

  test('draws its picture', () => {
    expectDrawable(notation.drawPicture());
  });

  test('draws a symbol for every palette item', () => {
    for (const item of items) {
      expectDrawable(drawSymbol(type, item.fields).primitives);
    }
  });

  test.each(['down', 'right'])(
    'measures and draws every palette item in direction %s',
    layoutDirection => {
      const objects = items.flatMap(item =>
        LABELS.map(label => ({ id: 'object', ...item.fields, label })),
      );
      for (const object of objects) {
        const { metrics, primitives } = drawObject(
          buildDiagram({ layoutDirection, objects: [object] }),
          'object',
        );
        expect(Math.min(metrics.width, metrics.height)).toBeGreaterThan(0);
        expectDrawable(primitives);
      }
    },
  );
});

test.each(NOTATIONS.filter(({ wizard }) => wizard))(
  'the wizard of $type uses only types of that notation',
  ({ wizard, objectTypes, edgeTypes }) => {
    const typeNames = Object.values(wizard).flatMap(
      fields => fields?.objectType ?? [],
    );
    expect(typeNames.filter(name => !objectTypes[name])).toEqual([]);
    expect(edgeTypes).toHaveProperty(wizard.edgeType);
  },
);

test.each(NOTATIONS)(
  'no two palette items of $type create the same object',
  notation => {
    const model = buildModel({ type: notation.type, name: 'Palette' });
    const items = notation.listPaletteItems(model);
    const matchingIds = items.map(
      ({ fields }) => findMatchingItem(model, { builtIn: {}, ...fields }).id,
    );
    expect(matchingIds).toEqual(items.map(({ id }) => id));
  },
);
