import { listObjects } from '../../../../src/diagram/model/queries';
import { createInitialModel } from '../../../../src/diagram/notations/createInitialModel';
import { measureObject } from '../../../../src/diagram/scene/measureObject';
import { createFlowTestKit } from '../flow/flowTestKit';

export { drawObject } from '../flow/flowTestKit';

/** Extends createFlowTestKit by parents and templates. A template's labels are their translation keys. */
export function createStructureTestKit(notation, defaultEdgeType) {
  const { buildFlow, ...kit } = createFlowTestKit(notation, defaultEdgeType);
  const createDiagram = templateId =>
    createInitialModel(
      {
        projectId: 'project',
        type: notation.type,
        name: { en: 'Plan' },
        templateId,
      },
      key => ({ en: key }),
    );
  return {
    ...kit,
    buildDiagram: (objects, chains, direction = notation.defaultDirection) =>
      buildFlow(objects, chains, direction),
    createDiagram,
    listInitialLabels: templateId =>
      listObjects(createDiagram(templateId)).map(({ label }) => label.en),
    getParentRefusal: (model, objectId, parentId) =>
      notation.validateParent(
        model,
        model.objects[objectId],
        model.objects[parentId] ?? null,
      ),
  };
}

export function getSwatch(model, objectId) {
  return measureObject(model, model.objects[objectId], ['en']).content
    .swatchName;
}
