import {
  findNearestItem,
  listItemsInArea,
} from '../../../src/diagram/scene/itemQueries';

const scene = {
  items: Array.from({ length: 10 }, (_, id) => ({
    id,
    bounds: { x: 100 * id, y: id === 3 ? 51 : 0, width: 50, height: 50 },
  })),
};

test('lists the items that touch an area', () => {
  const area = { x: 150, y: 0, width: 250, height: 50 };
  expect(listItemsInArea(scene, area).map(({ id }) => id)).toEqual([1, 2, 4]);
});

test('finds the item whose bounds are nearest to a point', () => {
  expect(findNearestItem(scene, { x: 260, y: 200 }, () => true).id).toBe(3);
});

test('finds the nearest item among the candidates only', () => {
  const isCandidate = ({ id }) => id > 6;
  expect(findNearestItem(scene, { x: 0, y: 0 }, isCandidate).id).toBe(7);
});

test('finds no item without a candidate', () => {
  expect(findNearestItem(scene, { x: 0, y: 0 }, () => false)).toBeNull();
});
