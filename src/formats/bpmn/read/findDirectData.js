// BPMN draws and connects a reference to a <dataObject> or <dataStore>. Some tools use the element itself.
import { groupItems } from '../../../diagram/collections';

const isProcess = root => root?.name === 'process';

/** Returns { dataObjects, dataStoresByProcess }: the elements that need a reference in order to be shown. */
export function findDirectData({
  elementsById,
  rootsById,
  edgesByEndId,
  drawing,
}) {
  const { figuresById } = drawing;
  const elements = [...elementsById.values()];
  const idsWithUndrawnReference = new Set(
    elements
      .filter(({ attributes }) => !figuresById.has(attributes.id))
      .map(
        ({ attributes }) => attributes.dataObjectRef ?? attributes.dataStoreRef,
      ),
  );
  const needsReference = ({ attributes: { id } }) =>
    edgesByEndId.has(id)
      ? figuresById.has(id) || figuresById.size === 0
      : figuresById.has(id) && !idsWithUndrawnReference.has(id);
  const listData = name =>
    elements.filter(
      element => element.name === name && needsReference(element),
    );

  const processesByPlane = new Map(
    [...figuresById.values()]
      .map(({ id, plane }) => [plane, rootsById.get(id)])
      .filter(([, root]) => isProcess(root)),
  );
  const findProcess = ({ attributes: { id } }) =>
    [
      rootsById.get(edgesByEndId.get(id)?.attributes.id),
      processesByPlane.get(figuresById.get(id)?.plane),
    ].find(isProcess);
  return {
    dataObjects: new Set(listData('dataObject')),
    dataStoresByProcess: groupItems(listData('dataStore'), findProcess),
  };
}
