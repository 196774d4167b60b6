import { screen } from '@testing-library/react-native';
import { createStepChain, createTestModel } from '../../helpers/bundles';
import { renderCanvas } from './renderCanvas';

function createLaneModel(layoutDirection) {
  const { objects, edges } = createStepChain([...'ABCDEFGH']);
  return createTestModel({
    layoutDirection,
    objects: [
      { id: 'lane', objectType: 'flowLane', label: 'Finance' },
      ...objects.map(object => ({ ...object, parentId: 'lane' })),
    ],
    edges,
  });
}

function queryTag() {
  return screen.queryByTestId('lane-tag', { includeHiddenElements: true });
}

describe.each(['right', 'down'])('in direction %s', direction => {
  test('shows no tag while the header of the lane is in view', async () => {
    await renderCanvas(createLaneModel(direction));
    expect(queryTag()).toBeNull();
  });

  test('names the lane once its header is out of view', async () => {
    const { callMethod } = await renderCanvas(createLaneModel(direction));
    await callMethod('centerElement', 'G');
    expect(queryTag()).toHaveTextContent('Finance');
  });
});
