import { layOutGraph } from '../layOutGraph';

const message = { role: 'message' };

test('merges loops that return to one node', async () => {
  const result = await layOutGraph({
    paths: ['a b c d e', 'b a', 'c a', 'd a', 'e a'],
  });
  const trackYs = ['b-a', 'c-a', 'd-a', 'e-a'].map(
    id => result[id].points[1].y,
  );
  expect(new Set(trackYs)).toEqual(
    new Set([result.a.y - 20, result.a.bottom + 20]),
  );
});

test('gives unrelated edges in one channel separate tracks', async () => {
  const result = await layOutGraph({
    nodes: { first: 'pool', second: 'pool' },
    paths: [['first second first', message]],
  });
  const [request, response] = [result['first-second'], result['second-first']];
  expect(Math.abs(request.points[0].x - response.points[0].x)).toBe(12);
});
