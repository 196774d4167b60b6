import { addObject } from '../../model/draft';
import { listChildren } from '../../model/queries';
import { getSwatchName } from '../../shapes/paints';
import { createPalette } from '../createPalette';
import { defineNotation } from '../defineNotation';
import { TOPIC_SHAPES } from './shapes/topicShapes';
import { drawMindMapPicture } from './structurePictures';
import { getTreePosition, validateTreeConnection } from './treeRules';

const BRANCH_COLORS = [
  'green',
  'blue',
  'violet',
  'orange',
  'red',
  'gold',
  'teal',
];
const BRANCH_WIDTHS = [4.5, 2.5, 1.5];

function getClampedItem(items, index) {
  return items[Math.min(index, items.length - 1)];
}

function getTopicColor(topic, model) {
  const { depth, branchIndex, color } = getTreePosition(model, topic);
  if (color) {
    return getSwatchName(color);
  }
  return depth === 0
    ? 'teal'
    : BRANCH_COLORS[branchIndex % BRANCH_COLORS.length];
}

const objectTypes = {
  mindNode: {
    nameKey: 'structures.mindMap.topic',
    isCollapsible: true,
    hasIcon: true,
    getShape: (topic, model) =>
      getClampedItem(TOPIC_SHAPES, getTreePosition(model, topic).depth),
    getColor: getTopicColor,
  },
};

function hasOtherRoot(model, topic) {
  return listChildren(model, null).some(root => root.id !== topic.id);
}

export const mindMap = defineNotation({
  type: 'mindMap',
  group: 'mindMap',
  icon: 'hub',
  nameKey: 'structures.mindMap.name',
  shortNameKey: 'structures.mindMap.name',
  purposeKey: 'structures.mindMap.purpose',
  drawPicture: drawMindMapPicture,
  layoutKind: 'mindMap',
  defaultDirection: 'right',
  objectTypes,
  palette: createPalette(objectTypes, {
    commonIds: ['mindNode'],
    groups: [{ groupKey: 'structures.mindMap.name', items: ['mindNode'] }],
  }),
  addInitialContent(draft) {
    addObject(draft, { objectType: 'mindNode', label: draft.diagram.name });
  },
  getDefaultParent: model => listChildren(model, null)[0] ?? null,
  getConnectorStyle: (topic, model) => ({
    stroke: `${getTopicColor(topic, model)}.stroke`,
    strokeWidth: getClampedItem(
      BRANCH_WIDTHS,
      getTreePosition(model, topic).depth - 1,
    ),
    curveAxis: model.diagram.layoutDirection === 'right' ? 'x' : 'y',
  }),
  validateConnection: validateTreeConnection,
  validateParent: (model, topic, parent) =>
    !parent && hasOtherRoot(model, topic)
      ? 'structures.refusals.secondRoot'
      : null,
  validateDeletion: (model, topic) =>
    !topic.parentId && !hasOtherRoot(model, topic)
      ? 'structures.refusals.rootDeletion'
      : null,
});
