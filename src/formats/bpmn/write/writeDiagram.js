import { listEdges, listObjects } from '../../../diagram/model/queries';
import { visitInBatches } from '../../../diagram/runSteps';
import { createXmlElement } from '../../xml/serializeXml';
import { createRoots } from './createRoots';
import { createTarget } from './createTarget';
import { nestObjects } from './nestObjects';
import { writeEdge } from './writeEdge';
import { addExtensions, buildTranslations } from './writeExtensions';
import { writeObjectFields } from './writeObjectFields';

/** Returns { target, planeRoot, processes, ownRoots }, with ids that are unique within this diagram. */
export function* writeDiagram(model, options) {
  const target = yield* createTarget(model, options);
  const roots = createRoots(target);
  yield* visitInBatches(listObjects(model), object =>
    writeObjectFields(target, object),
  );
  yield* nestObjects(target, roots);
  yield* visitInBatches(listEdges(model), edge =>
    writeEdge(target, roots, edge),
  );

  const { planeRoot, collaboration, processesByPoolId } = roots;
  addExtensions(planeRoot, [
    createXmlElement('laneway:direction', {}, [model.diagram.layoutDirection]),
    ...buildTranslations(
      'laneway:label',
      model.diagram.name,
      options.languageOrder,
    ),
  ]);
  const processes = [...processesByPoolId.values()];
  return {
    target,
    planeRoot,
    processes,
    ownRoots: [collaboration, ...processes].filter(Boolean),
  };
}
