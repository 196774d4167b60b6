import { listItemsInArea } from '../../../src/diagram/scene/spatialIndex';

test.each([10, 3000])('lists the items that touch an area among %i', length => {
  const items = Array.from({ length }, (_, id) => ({
    id,
    bounds: { x: 100 * id, y: id === 3 ? 51 : 0, width: 50, height: 50 },
  }));
  const area = { x: 150, y: 0, width: 250, height: 50 };
  expect(listItemsInArea({ items }, area).map(({ id }) => id)).toEqual([
    1, 2, 4,
  ]);
});
