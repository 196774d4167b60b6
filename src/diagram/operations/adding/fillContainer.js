import { updateObject } from '../../model/draft';
import { listChildren } from '../../model/queries';
import { getModelNotation } from '../roles';

/** Follow-on effect: a new container takes the top-level objects that belong in it, as a system boundary takes use cases. */
export function fillContainer(draft, containerId) {
  const notation = getModelNotation(draft);
  listChildren(draft, null)
    .filter(
      object => notation.getDefaultParent?.(draft, object)?.id === containerId,
    )
    .forEach(({ id }) => updateObject(draft, id, { parentId: containerId }));
}
