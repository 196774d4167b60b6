import { readFileSync } from 'node:fs';
import path from 'node:path';
import { listEdges, listObjects } from '../../../src/diagram/model/queries';
import { indexElements } from '../../../src/formats/bpmn/elements';
import { exportBpmn } from '../../../src/formats/bpmn/exportBpmn';
import { importFile } from '../../../src/formats/importFile';
import { parseXmlAtOnce } from '../xml/parseXmlAtOnce';

export const encodeText = text => new Uint8Array(Buffer.from(text));

export function readFixture(name) {
  return readFileSync(
    path.join(__dirname, '../../fixtures/bpmn', `${name}.bpmn`),
    'utf8',
  );
}

export function wrapDefinitions(content, attributes = '') {
  return `<definitions xmlns="http://www.omg.org/spec/BPMN/20100524/MODEL" targetNamespace="urn:example" ${attributes}>${content}</definitions>`;
}

export function wrapProcess(content, attributes) {
  return wrapDefinitions(
    `<process id="process">${content}</process>`,
    attributes,
  );
}

/** Returns a <BPMNDiagram> with `edgeIds` and `boundsById`, a record of [x, y, width, height]. The size is optional. */
export function buildDrawing(rootId, boundsById, edgeIds = []) {
  const figures = [
    ...Object.entries(boundsById).map(
      ([id, [x, y, width = 50, height = 50]]) =>
        `<d:BPMNShape bpmnElement="${id}"><c:Bounds x="${x}" y="${y}" width="${width}" height="${height}"/></d:BPMNShape>`,
    ),
    ...edgeIds.map(id => `<d:BPMNEdge bpmnElement="${id}"/>`),
  ];
  return `<d:BPMNDiagram xmlns:d="http://www.omg.org/spec/BPMN/20100524/DI" xmlns:c="http://www.omg.org/spec/DD/20100524/DC">
    <d:BPMNPlane bpmnElement="${rootId}">${figures.join('')}</d:BPMNPlane>
  </d:BPMNDiagram>`;
}

/** Imports `xml`. `findEntity(id)` gives the object or edge that had this id in the file. */
export function importXml(xml, options) {
  const { bundles, skipped } = importFile(encodeText(xml), {
    fileName: 'Orders.bpmn',
    language: 'en',
    ...options,
  });
  const [bundle] = bundles;
  const entities = bundle.models.flatMap(model => [
    ...listObjects(model),
    ...listEdges(model),
  ]);
  return {
    bundle,
    skipped,
    model: bundle.models[0],
    findEntity: id =>
      entities.find(entity => entity.sourceData.element.attributes.id === id),
  };
}

/** Exports `bundle`. `findElement(id)` gives the XML element with this id. */
export async function exportXml(bundle, options) {
  const xml = await exportBpmn(bundle, { languageOrder: ['en'], ...options });
  const root = parseXmlAtOnce(encodeText(xml));
  const elementsById = indexElements([root]);
  return { xml, root, findElement: id => elementsById.get(id) };
}
