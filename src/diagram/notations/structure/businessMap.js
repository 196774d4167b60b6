import { addObject } from '../../model/draft';
import { getSwatchColor, getSwatchName } from '../../shapes/paints';
import { createPalette } from '../createPalette';
import { defineNotation } from '../defineNotation';
import { validateGridConnection, validateGridParent } from './gridRules';
import { groupShape } from './shapes/frameShapes';
import { tileShape } from './shapes/gridShapes';
import { drawBusinessMapPicture } from './structurePictures';

// Each group is [labelKey, swatchName].
const TEMPLATES = [
  { id: 'blank', nameKey: 'structures.blankTemplate', groups: [] },
  {
    id: 'swot',
    nameKey: 'structures.businessMap.swot',
    groups: [
      ['structures.businessMap.strengths', 'green'],
      ['structures.businessMap.weaknesses', 'orange'],
      ['structures.businessMap.opportunities', 'blue'],
      ['structures.businessMap.threats', 'red'],
    ],
  },
  {
    id: 'stakeholders',
    nameKey: 'structures.businessMap.stakeholders',
    groups: [
      ['structures.businessMap.keepSatisfied', 'gold'],
      ['structures.businessMap.manageClosely', 'red'],
      ['structures.businessMap.monitor', 'teal'],
      ['structures.businessMap.keepInformed', 'blue'],
    ],
  },
  {
    id: 'capabilities',
    nameKey: 'structures.businessMap.capabilities',
    groups: [
      ['structures.businessMap.strategic', 'violet'],
      ['structures.businessMap.core', 'teal'],
      ['structures.businessMap.supporting', 'blue'],
    ],
  },
];

function getTileColor(tile, model) {
  const groupColor = model.objects[tile.parentId]?.color;
  return groupColor ? getSwatchName(groupColor) : 'teal';
}

const objectTypes = {
  businessTile: {
    nameKey: 'structures.businessMap.tile',
    shape: tileShape,
    getColor: getTileColor,
    hasIcon: true,
  },
  businessGroup: {
    nameKey: 'structures.group',
    role: 'container',
    shape: groupShape,
    color: 'teal',
  },
};

const tileItems = [
  ['briefcase', 'structures.businessMap.tile'],
  ['accountGroup', 'structures.businessMap.people'],
  ['bullseyeArrow', 'structures.businessMap.goal'],
  ['cashMultiple', 'structures.businessMap.money'],
  ['lightbulb', 'structures.businessMap.idea'],
  ['alert', 'structures.businessMap.risk'],
  ['packageVariantClosed', 'structures.businessMap.product'],
  ['handshake', 'structures.businessMap.partner'],
  ['laptop', 'structures.businessMap.system'],
].map(([iconId, nameKey]) => ({
  id: iconId,
  nameKey,
  fields: { objectType: 'businessTile', iconId },
}));

const palette = createPalette(objectTypes, {
  commonIds: [
    'briefcase',
    'businessGroup',
    'accountGroup',
    'bullseyeArrow',
    'cashMultiple',
    'lightbulb',
  ],
  groups: [
    {
      groupKey: 'structures.businessMap.name',
      items: [...tileItems, 'businessGroup'],
    },
  ],
});

function addInitialContent(draft, localizeKey) {
  const template = TEMPLATES.find(
    ({ id }) => id === draft.diagram.builtIn.templateId,
  );
  for (const [labelKey, swatchName] of template?.groups ?? []) {
    addObject(draft, {
      objectType: 'businessGroup',
      label: localizeKey(labelKey),
      color: getSwatchColor(swatchName),
    });
  }
}

export const businessMap = defineNotation({
  type: 'businessMap',
  group: 'businessMap',
  icon: 'grid-view',
  nameKey: 'structures.businessMap.name',
  shortNameKey: 'structures.businessMap.name',
  purposeKey: 'structures.businessMap.purpose',
  drawPicture: drawBusinessMapPicture,
  layoutKind: 'grid',
  layoutOptions: { tileAspectRatio: 3, groupAspectRatio: 3, isCentered: false },
  defaultDirection: 'right',
  objectTypes,
  edgeTypes: {
    relation: {
      nameKey: 'structures.businessMap.relation',
      hasArrowHead: true,
      getStyle: edge => ({ targetMarker: edge.arrowHead }),
    },
  },
  palette,
  templates: TEMPLATES,
  addInitialContent,
  getSuccessorItem: (model, { iconId }) =>
    palette.find(item => item.fields.iconId === iconId) ?? palette[0],
  validateConnection: validateGridConnection,
  validateParent: (model, object, parent) =>
    validateGridParent('businessGroup', object, parent),
});
