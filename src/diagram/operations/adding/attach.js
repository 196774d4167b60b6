// Objects that belong to another one: notes and data, boundary events and group frames.
import { addObject, updateObject } from '../../model/draft';
import { canConnect, connectObjects } from '../edges/connect';
import { placeObject } from './placement';
import { RefusalError } from '../refusal';
import { canHost, findBuiltInField } from '../roles';

/** The edge leaves `owner`, unless only the other direction is allowed, as for a data input. */
export function addAttachment(draft, owner, fields) {
  const attachment = placeObject(draft, fields, owner.parentId);
  if (canConnect(draft, owner.id, attachment.id)) {
    connectObjects(draft, owner.id, attachment.id);
  } else {
    connectObjects(draft, attachment.id, owner.id);
  }
  return attachment;
}

/** `anchor` is the host, another boundary object of the host, or null. */
export function addBoundaryObject(draft, anchor, fields) {
  const host = draft.objects[anchor?.builtIn.hostId] ?? anchor;
  const object =
    host &&
    addObject(draft, {
      ...fields,
      parentId: host.parentId,
      builtIn: { ...fields.builtIn, hostId: host.id },
    });
  if (!object || !canHost(draft, host, object)) {
    throw new RefusalError('editor.refusals.boundaryNeedsHost');
  }
  return object;
}

/** Makes `object` a member of the overlay, if its type can be one. */
export function joinOverlay(draft, object, groupId) {
  if (findBuiltInField(draft, object, 'groupId')) {
    updateObject(draft, object.id, { builtIn: { ...object.builtIn, groupId } });
  }
}

export function addOverlay(draft, anchor, fields) {
  const overlay = addObject(draft, fields);
  if (anchor) {
    joinOverlay(draft, anchor, overlay.id);
  }
  return overlay;
}
