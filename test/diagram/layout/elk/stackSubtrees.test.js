import { addSlot } from '../../../../src/diagram/layout/elk/tree/assignCenters';
import { stackSubtrees } from '../../../../src/diagram/layout/elk/tree/stackSubtrees';
import { runStepsAtOnce } from '../../../../src/diagram/runSteps';

/** Each row is [name, parent name, height]. Returns the centers by name. */
function computeCenters(rows) {
  const slots = [];
  for (const [name, parentName, height] of rows) {
    const parent = slots.find(slot => slot.name === parentName) ?? null;
    addSlot(slots, parent, { name, height });
  }
  const centers = runStepsAtOnce(stackSubtrees(slots));
  return Object.fromEntries(
    slots.map(slot => [slot.name, centers[slot.index]]),
  );
}

test('centers a parent between its first and last child', () => {
  expect(
    computeCenters([
      ['root', null, 40],
      ['a', 'root', 40],
      ['b', 'root', 40],
      ['a1', 'a', 40],
      ['a2', 'a', 40],
    ]),
  ).toEqual({ a1: 20, a: 40, a2: 60, root: 70, b: 100 });
});

test('makes room for a parent that is taller than its subtree', () => {
  expect(
    computeCenters([
      ['root', null, 40],
      ['a', 'root', 400],
      ['b', 'root', 40],
      ['a1', 'a', 40],
    ]),
  ).toMatchObject({ a: 200, a1: 200, b: 420 });
});
