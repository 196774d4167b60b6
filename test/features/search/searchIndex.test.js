import {
  buildSearchIndex,
  searchEntries,
} from '../../../src/features/search/searchIndex';
import { createStepChain, createTestBundle } from '../../helpers/bundles';

const LABELS = Array.from({ length: 1000 }, (_, index) => `Step ${index}`);
const BUNDLE = createTestBundle({ diagrams: [createStepChain(LABELS)] });

afterEach(() => jest.restoreAllMocks());

test('indexes every label of a large diagram in order', async () => {
  const index = await buildSearchIndex(BUNDLE, ['en']);
  expect(searchEntries(index, 'step').map(({ key }) => key)).toEqual(LABELS);
});

test('lets a timer run while it builds on a slow device', async () => {
  let time = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 10));
  const onTimeout = jest.fn();
  const indexPromise = buildSearchIndex(BUNDLE, ['en']);
  setTimeout(onTimeout, 0);
  await indexPromise;
  expect(onTimeout).toHaveBeenCalled();
});
