import {
  canCollapse,
  expandAncestors,
  setCollapsed,
} from '../../../../src/diagram/operations/hierarchy/collapse';
import { listVisibleObjects } from '../../../../src/diagram/scene/listVisibleObjects';
import { applyOperation, MIND_MAP, SUBPROCESS_FLOW } from '../operationTestKit';

const listVisibleIds = model => listVisibleObjects(model).map(({ id }) => id);
const collapsedModel = applyOperation(
  SUBPROCESS_FLOW,
  setCollapsed,
  'subprocess',
  true,
);

test('collapsing hides the content', () => {
  expect(listVisibleIds(collapsedModel)).toEqual(['a', 'subprocess']);
});

test.each(['x', 'x > y'])('expandAncestors shows %s', elementId => {
  expect(
    listVisibleIds(applyOperation(collapsedModel, expandAncestors, elementId)),
  ).toEqual(['a', 'subprocess', 'x', 'y']);
});

test('a tree node without children cannot collapse', () => {
  expect(canCollapse(MIND_MAP, MIND_MAP.objects.b)).toBe(false);
});
