// Builds the diagram interchange (BPMNDI) part from the same scenes that the canvas draws.
import { getBoundingBox, getCenter } from '../../../diagram/geometry';
import { getText } from '../../../diagram/model/localizedText';
import {
  isSubprocess,
  isSwimlane,
} from '../../../diagram/notations/bpmn/predicates';
import { mapInBatches } from '../../../diagram/runSteps';
import { getSwatchName, PAINTS } from '../../../diagram/shapes/paints';
import { computeExportScene } from '../../computeExportScene';
import { runUntilAborted } from '../../steps';
import { createXmlElement } from '../../xml/serializeXml';
import { findChildren } from '../../xml/xmlTree';
import { splitIntoPlanes } from './splitIntoPlanes';

// Keeps the diagram clear of the palette that desktop modelers lay over the top left corner.
const ORIGIN = { x: 160, y: 80 };

function toCoordinates({ x, y }) {
  return { x: Math.round(x + ORIGIN.x), y: Math.round(y + ORIGIN.y) };
}

function buildBounds(frame) {
  const { x, y } = toCoordinates(frame);
  return createXmlElement('dc:Bounds', {
    x,
    y,
    width: Math.round(frame.width),
    height: Math.round(frame.height),
  });
}

function buildLabels({ labelFrame }) {
  return labelFrame
    ? [createXmlElement('bpmndi:BPMNLabel', {}, [buildBounds(labelFrame)])]
    : [];
}

function getFigureAttributes({ color }, { attributes: { id } }, allocateId) {
  return {
    id: allocateId(`${id}_di`),
    bpmnElement: id,
    'color:border-color':
      color && PAINTS.light[`${getSwatchName(color)}.stroke`],
  };
}

function addVendorAttributes(figure, vendorAttributes) {
  return vendorAttributes
    ? { ...figure, attributes: { ...vendorAttributes, ...figure.attributes } }
    : figure;
}

function buildShape(target, item, allocateId) {
  const { object } = item.measurement;
  const element = target.getElement(item.id);
  const attributes = {
    ...getFigureAttributes(object, element, allocateId),
    'color:background-color': object.color,
    isHorizontal: isSwimlane(object)
      ? String(target.model.diagram.layoutDirection === 'right')
      : null,
    isExpanded: isSubprocess(object)
      ? String(!object.builtIn.isCollapsed)
      : null,
    isMarkerVisible: element.name === 'exclusiveGateway' ? 'true' : null,
  };
  return createXmlElement('bpmndi:BPMNShape', attributes, [
    buildBounds(item.frame),
    ...buildLabels(item),
  ]);
}

/** An imported pool that has a process but is not shown gets a shape without size, as Bizagi writes it. */
function buildHiddenPoolShapes(planeRoot, figures, allocateId) {
  const drawnIds = new Set(
    figures.map(({ attributes }) => attributes.bpmnElement),
  );
  return findChildren(planeRoot, 'participant')
    .filter(
      ({ attributes }) => attributes.processRef && !drawnIds.has(attributes.id),
    )
    .map(participant =>
      createXmlElement(
        'bpmndi:BPMNShape',
        getFigureAttributes({}, participant, allocateId),
        [buildBounds({ x: 0, y: 0, width: 0, height: 0 })],
      ),
    );
}

/** An association with a flow runs straight to the middle of that flow's first segment. */
function listWaypoints(target, scene, { id, points }) {
  const { attributeName, flow } = target.parts.get(id).annotatedFlow ?? {};
  const flowItem = scene.itemsById.get(flow?.id);
  if (!flowItem) {
    return points;
  }
  const anchor = getCenter(getBoundingBox(flowItem.points.slice(0, 2)));
  return attributeName === 'sourceRef'
    ? [anchor, points[points.length - 1]]
    : [points[0], anchor];
}

function buildEdge(target, scene, item, allocateId) {
  return createXmlElement(
    'bpmndi:BPMNEdge',
    getFigureAttributes(
      target.model.edges[item.id],
      target.getElement(item.id),
      allocateId,
    ),
    [
      ...listWaypoints(target, scene, item).map(point =>
        createXmlElement('di:waypoint', toCoordinates(point)),
      ),
      ...buildLabels(item),
    ],
  );
}

/** Returns the shapes of `scene`, then its edges. */
function* buildFigures(target, scene, allocateId) {
  const items = ['object', 'edge'].flatMap(kind =>
    scene.items.filter(item => item.kind === kind),
  );
  return yield* mapInBatches(items, item =>
    addVendorAttributes(
      item.kind === 'object'
        ? buildShape(target, item, allocateId)
        : buildEdge(target, scene, item, allocateId),
      target.parts.get(item.id).figureAttributes,
    ),
  );
}

/** Returns the <BPMNDiagram> of the main plane, or of the collapsed subprocess `subprocessId`. */
function* buildDrawing({ target, planeRoot }, subprocessId, scene, allocateId) {
  const { model, languageOrder } = target;
  const rootId = subprocessId
    ? target.getElementId(subprocessId)
    : planeRoot.attributes.id;
  const name = getText(
    model.objects[subprocessId]?.label ?? model.diagram.name,
    languageOrder,
  );
  const figures = yield* buildFigures(target, scene, allocateId);
  const plane = createXmlElement(
    'bpmndi:BPMNPlane',
    { id: allocateId(`${rootId}_plane`), bpmnElement: rootId },
    subprocessId
      ? figures
      : [...figures, ...buildHiddenPoolShapes(planeRoot, figures, allocateId)],
  );
  return createXmlElement(
    'bpmndi:BPMNDiagram',
    {
      ...target.namespaceDeclarations,
      id: allocateId(`${rootId}_diagram`),
      name: name || null,
    },
    [addVendorAttributes(plane, target.planeAttributes)],
  );
}

/**
 * Resolves to one <BPMNDiagram> for `diagram`, a result of writeDiagram, and one for each
 * collapsed subprocess with content.
 */
export async function buildDrawings(diagram, allocateId, signal) {
  const { model, languageOrder } = diagram.target;
  const drawings = [];
  for (const [subprocessId, planeModel] of splitIntoPlanes(model)) {
    const scene = await computeExportScene(planeModel, languageOrder, signal);
    const steps = buildDrawing(diagram, subprocessId, scene, allocateId);
    drawings.push(await runUntilAborted(steps, signal));
  }
  return drawings;
}
