import { BpmnModdle } from 'bpmn-moddle';
import { listSchemaErrors } from '../../../scripts/checkBpmnSchema';

/** Resolves to the schema violations in `documents`, and the unresolved references and repeated ids that bpmn-js's reader finds. */
export async function listDocumentDefects(...documents) {
  const defects = await listSchemaErrors(
    documents.map((xml, index) => ({ name: `document ${index}`, xml })),
  );
  for (const [index, xml] of documents.entries()) {
    const { warnings } = await new BpmnModdle().fromXML(xml);
    defects.push(
      ...warnings.map(({ message }) => `document ${index}: ${message}`),
    );
  }
  return defects;
}
