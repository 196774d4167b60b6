// Builds scenes with explicit coordinates, so that tests do not depend on a layout engine.
import { runStepsAtOnce } from '../../../src/diagram/runSteps';
import { buildScene } from '../../../src/diagram/scene/buildScene';
import { measureModel } from '../../../src/diagram/scene/measureModel';
import { createTestModel } from '../../helpers/bundles';

function createFrame(values) {
  if (!values) {
    return null;
  }
  const [x, y, width, height] = values;
  return { x, y, width, height };
}

/**
 * An object has `frame` and optionally `labelFrame`, as [x, y, width, height].
 * An edge has `points`, as [[x, y], ...]. `connectors` are the routes of a tree.
 */
export function createTestScene({
  type,
  objects,
  edges = [],
  connectors = [],
}) {
  const model = createTestModel({
    type,
    objects: objects.map(object => ({ objectType: 'flowStep', ...object })),
    edges: edges.map(edge => ({ edgeType: 'flow', ...edge })),
  });
  const layout = {
    width: Math.max(0, ...objects.map(({ frame }) => frame[0] + frame[2])),
    height: Math.max(0, ...objects.map(({ frame }) => frame[1] + frame[3])),
    nodes: new Map(
      objects.map(({ id, frame, labelFrame }) => [
        id,
        { ...createFrame(frame), label: createFrame(labelFrame) },
      ]),
    ),
    edges: new Map(
      [...edges, ...connectors].map(({ id, points, labelFrame }) => [
        id,
        {
          points: points.map(([x, y]) => ({ x, y })),
          label: createFrame(labelFrame),
          sourceLabel: null,
          targetLabel: null,
        },
      ]),
    ),
  };
  return runStepsAtOnce(buildScene(measureModel(model, ['en']), layout));
}

/** Takes { id: [x, y] } and returns a scene of unconnected steps of 100 by 60. */
export function createStepScene(positionsById) {
  return createTestScene({
    objects: Object.entries(positionsById).map(([id, position]) => ({
      id,
      label: id,
      frame: [...position, 100, 60],
    })),
  });
}
