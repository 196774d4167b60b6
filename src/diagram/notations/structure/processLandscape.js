import { addObject } from '../../model/draft';
import { listChildren, listObjects } from '../../model/queries';
import { getSwatchName } from '../../shapes/paints';
import { createPalette, findPaletteItem } from '../createPalette';
import { defineNotation } from '../defineNotation';
import { createWarning } from '../flowWarnings';
import { validateGridConnection, validateGridParent } from './gridRules';
import { groupShape } from './shapes/frameShapes';
import { chevronShape, processBoxShape } from './shapes/gridShapes';
import { drawLandscapePicture } from './structurePictures';

const CATEGORIES = [
  { value: 'management', nameKey: 'structures.processLandscape.management' },
  { value: 'core', nameKey: 'structures.processLandscape.core' },
  { value: 'support', nameKey: 'structures.processLandscape.support' },
];
const CATEGORY_COLORS = { management: 'gold', core: 'teal', support: 'blue' };

const isGroup = object => object.objectType === 'landscapeGroup';
const getCategory = group => group?.builtIn.category ?? 'core';

function getGroupColor(group) {
  return group?.color
    ? getSwatchName(group.color)
    : CATEGORY_COLORS[getCategory(group)];
}

function getProcessColor(process, model) {
  return getGroupColor(model.objects[process.parentId]);
}

const objectTypes = {
  landscapeChevron: {
    nameKey: 'structures.processLandscape.chevron',
    shape: chevronShape,
    getColor: getProcessColor,
  },
  landscapeBox: {
    nameKey: 'structures.processLandscape.box',
    shape: processBoxShape,
    getColor: getProcessColor,
  },
  landscapeGroup: {
    nameKey: 'structures.group',
    role: 'container',
    shape: groupShape,
    getColor: getGroupColor,
    fields: [
      {
        key: 'category',
        nameKey: 'structures.processLandscape.category',
        type: 'choice',
        defaultValue: 'core',
        listOptions: () => CATEGORIES,
      },
    ],
  },
};

const itemIds = Object.keys(objectTypes);
const palette = createPalette(objectTypes, {
  commonIds: itemIds,
  groups: [{ groupKey: 'structures.processLandscape.name', items: itemIds }],
});

/** A new process is like the one before it. The first of a group is a chevron among core processes. */
function getSuccessorItem(model, object) {
  const [previous] = isGroup(object)
    ? listChildren(model, object.id).slice(-1)
    : [object];
  const defaultType =
    getCategory(object) === 'core' ? 'landscapeChevron' : 'landscapeBox';
  return findPaletteItem(palette, previous?.objectType ?? defaultType);
}

/** A chevron belongs among the core processes, and a box among the others. */
function getDefaultParent(model, fields) {
  const groups = isGroup(fields)
    ? []
    : listChildren(model, null).filter(isGroup);
  const isChevron = fields.objectType === 'landscapeChevron';
  return (
    groups.find(group => (getCategory(group) === 'core') === isChevron) ?? null
  );
}

function addInitialContent(draft, localizeKey) {
  for (const { value, nameKey } of CATEGORIES) {
    addObject(draft, {
      objectType: 'landscapeGroup',
      label: localizeKey(nameKey),
      builtIn: { category: value },
    });
  }
}

function listWarnings(model) {
  return listObjects(model).some(isGroup)
    ? listChildren(model, null)
        .filter(object => !isGroup(object))
        .map(process =>
          createWarning(process, 'structures.warnings.outsideGroup'),
        )
    : [];
}

export const processLandscape = defineNotation({
  type: 'processLandscape',
  group: 'flowChart',
  icon: 'double-arrow',
  nameKey: 'structures.processLandscape.name',
  shortNameKey: 'structures.processLandscape.shortName',
  purposeKey: 'structures.processLandscape.purpose',
  drawPicture: drawLandscapePicture,
  layoutKind: 'grid',
  layoutOptions: {
    tileAspectRatio: 10,
    groupAspectRatio: null,
    isCentered: true,
  },
  defaultDirection: 'right',
  objectTypes,
  edgeTypes: {
    flow: {
      nameKey: 'structures.processLandscape.flow',
      style: { targetMarker: 'filled' },
    },
  },
  palette,
  getSuccessorItem,
  getDefaultParent,
  addInitialContent,
  validateConnection: validateGridConnection,
  validateParent: (model, object, parent) =>
    validateGridParent('landscapeGroup', object, parent),
  listWarnings,
});
