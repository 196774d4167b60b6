// A bundle that is split has `allModels`, and `isContinuation` in each part but the first.
// A model that is split has `partElements`: the { objects, edges } of that part.
import { listEdges, listObjects } from '../../diagram/model/queries';

export function getPartElements(model) {
  return (
    model.partElements ?? {
      objects: listObjects(model),
      edges: listEdges(model),
    }
  );
}

function splitInHalf(items) {
  const middleIndex = Math.ceil(items.length / 2);
  return [items.slice(0, middleIndex), items.slice(middleIndex)];
}

/** Only the first half keeps the diagram's `sourceData`. */
function splitModel(model) {
  const { objects, edges } = getPartElements(model);
  if (objects.length + edges.length <= 1) {
    return [];
  }
  const [first, second] = splitInHalf([...objects, ...edges]).map(elements => ({
    objects: elements.filter(element => element.objectType),
    edges: elements.filter(element => element.edgeType),
  }));
  const diagram = { ...model.diagram, sourceData: null };
  return [
    [{ ...model, partElements: first }],
    [{ ...model, diagram, partElements: second }],
  ];
}

function splitBundle(bundle) {
  const { models, allModels = models, isContinuation } = bundle;
  const modelLists =
    models.length > 1 ? splitInHalf(models) : models.flatMap(splitModel);
  return modelLists.map((modelList, index) => [
    {
      ...bundle,
      allModels,
      models: modelList,
      isContinuation: index > 0 || isContinuation,
    },
  ]);
}

/**
 * Returns two halves of `bundles`, each a list of bundles: split between projects, else between
 * diagrams, else between objects and edges. Returns [] when there is nothing left to split.
 */
export function splitBundles(bundles) {
  return bundles.length > 1
    ? splitInHalf(bundles)
    : bundles.flatMap(splitBundle);
}
