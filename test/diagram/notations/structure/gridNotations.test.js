import { businessMap } from '../../../../src/diagram/notations/structure/businessMap';
import { processLandscape } from '../../../../src/diagram/notations/structure/processLandscape';
import { getSwatchColor } from '../../../../src/diagram/shapes/paints';
import {
  createStructureTestKit,
  drawObject,
  getSwatch,
} from './structureTestKit';

describe.each([
  ['landscapeGroup', 'landscapeBox', 'flow', processLandscape],
  ['businessGroup', 'businessTile', 'relation', businessMap],
])('%s and %s', (groupType, objectType, edgeType, notation) => {
  const { buildDiagram, getParentRefusal, getRefusal } = createStructureTestKit(
    notation,
    edgeType,
  );
  const model = buildDiagram(
    {
      group: groupType,
      otherGroup: groupType,
      tile: { objectType, parentId: 'group' },
      otherTile: objectType,
    },
    ['tile > otherTile'],
  );

  test.each([
    ['tile', 'otherGroup', null],
    ['tile', null, null],
    ['tile', 'otherTile', 'structures.refusals.parentIsNotGroup'],
    ['group', 'otherGroup', 'structures.refusals.nestedGroup'],
  ])('moving %s into %s gives %s', (objectId, parentId, expected) => {
    expect(getParentRefusal(model, objectId, parentId)).toBe(expected);
  });

  test.each([
    ['group', 'otherGroup', null],
    ['otherTile', 'tile', null],
    ['tile', 'otherTile', 'flows.refusals.alreadyConnected'],
    ['tile', 'tile', 'flows.refusals.selfConnection'],
    ['tile', 'group', 'structures.refusals.ownContainer'],
  ])('connecting %s to %s gives %s', (sourceId, targetId, expected) => {
    expect(getRefusal(model, sourceId, targetId)).toBe(expected);
  });
});

describe('process landscape', () => {
  const { buildDiagram, getSuccessorId, listInitialLabels, listWarnings } =
    createStructureTestKit(processLandscape);
  const model = buildDiagram({
    management: {
      objectType: 'landscapeGroup',
      builtIn: { category: 'management' },
    },
    core: 'landscapeGroup',
    support: { objectType: 'landscapeGroup', builtIn: { category: 'support' } },
    process: { objectType: 'landscapeBox', parentId: 'support' },
  });

  test('begins with management, core and support processes', () => {
    expect(listInitialLabels()).toEqual([
      'structures.processLandscape.management',
      'structures.processLandscape.core',
      'structures.processLandscape.support',
    ]);
  });

  test.each([
    ['core', 'landscapeChevron'],
    ['management', 'landscapeBox'],
    ['process', 'landscapeBox'],
  ])('Add next on %s adds a %s', (objectId, expected) => {
    expect(getSuccessorId(model, objectId)).toBe(expected);
  });

  test('adds a chevron to the core processes when nothing is selected', () => {
    expect(
      processLandscape.getDefaultParent(model, {
        objectType: 'landscapeChevron',
      }).id,
    ).toBe('core');
  });

  test('colors a process by the category of its group', () => {
    expect(getSwatch(model, 'process')).toBe('blue');
  });

  test('warns about a process beside the groups', () => {
    expect(
      listWarnings({ core: 'landscapeGroup', process: 'landscapeBox' }),
    ).toEqual([['process', 'structures.warnings.outsideGroup']]);
  });

  test('does not warn about a landscape without groups', () => {
    expect(listWarnings({ process: 'landscapeBox' })).toEqual([]);
  });
});

describe('business map', () => {
  const { buildDiagram, listInitialLabels } =
    createStructureTestKit(businessMap);
  const model = buildDiagram({
    group: { objectType: 'businessGroup', color: getSwatchColor('red') },
    tile: {
      objectType: 'businessTile',
      parentId: 'group',
      iconId: 'unknown',
      label: 'Risk',
    },
  });

  test.each([
    ['blank', 0],
    ['swot', 4],
    ['stakeholders', 4],
    ['capabilities', 3],
  ])('template %s begins with %i groups', (templateId, groupCount) => {
    expect(listInitialLabels(templateId)).toHaveLength(groupCount);
  });

  test('colors a tile like its group', () => {
    expect(getSwatch(model, 'tile')).toBe('red');
  });

  test('draws a tile with an unknown icon as its box and label', () => {
    expect(
      drawObject(model, 'tile').primitives.map(({ kind }) => kind),
    ).toEqual(['path', 'text']);
  });
});
