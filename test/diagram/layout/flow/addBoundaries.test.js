import { layOutGraph } from '../layOutGraph';

const boundary = { role: 'boundary', hostId: 'host' };
const nodes = { split: 'decision', timer: boundary };
const paths = ['split main later', 'split host next'];

test('puts a boundary node on the top border when its handler lies above', async () => {
  const { timer, host } = await layOutGraph({
    nodes,
    paths: [...paths, 'timer later'],
  });
  expect(timer.center.y).toBe(host.y);
});

test('keeps a second such boundary node on the bottom border', async () => {
  const { error, host } = await layOutGraph({
    nodes: { ...nodes, error: boundary },
    paths: [...paths, 'timer later', 'error later'],
  });
  expect(error.center.y).toBe(host.bottom);
});

test('keeps the top border of a container free for its title', async () => {
  const { timer, host } = await layOutGraph({
    nodes: { ...nodes, host: 'container', child: { parentId: 'host' } },
    paths: [...paths, 'timer later'],
  });
  expect(timer.center.y).toBe(host.bottom);
});
