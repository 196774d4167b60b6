import { layOutGraph } from '../layOutGraph';

const boundary = { role: 'boundary', hostId: 'task' };

test('widens a task to fit its boundary events', async () => {
  const { task, b1, b4 } = await layOutGraph({
    nodes: {
      task: 'step',
      b1: boundary,
      b2: boundary,
      b3: boundary,
      b4: boundary,
    },
  });
  expect(Math.min(b1.x - task.x, task.right - b4.right)).toBe(4);
});

test('leaves the middle of the bottom side free for markers', async () => {
  const { task, b1, b2 } = await layOutGraph({
    nodes: { task: 'step', b1: boundary, b2: boundary },
  });
  expect([b1.right - task.center.x, b2.x - task.center.x]).toEqual([-20, 20]);
});

test('makes a host taller, so that its text stays visible', async () => {
  const { task } = await layOutGraph({ nodes: { task: 'step', b1: boundary } });
  expect(task.height).toBe(84);
});
