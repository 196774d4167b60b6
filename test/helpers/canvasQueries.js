// Reads what the topmost canvas shows. Objects and edges are named by their label.
import { screen } from '@testing-library/react-native';
import { G, Text } from 'react-native-svg';
import { SceneViewport } from '../../src/components/canvas/SceneViewport';
import { getCenter } from '../../src/diagram/geometry';
import { addOrigin, convertToScreen } from '../../src/diagram/scene/camera';
import { drawItem } from '../../src/diagram/scene/drawItem';
import { getFocusFrame } from '../../src/diagram/scene/itemGeometry';

export function queryViewport() {
  return screen.UNSAFE_queryAllByType(SceneViewport).at(-1);
}

/** Returns { scene, camera, size, clearArea, warningIds, ... }. `camera` is for scene coordinates. */
export function getCanvasState() {
  const viewport = screen.UNSAFE_getAllByType(SceneViewport).at(-1);
  const { placement, liveCamera } = viewport.find(
    ({ props }) => props.placement,
  ).props;
  const camera = addOrigin(liveCamera.get(), placement.origin);
  return { ...viewport.props, ...viewport.props.view, camera };
}

function listItems() {
  return queryViewport()?.props.view.scene.items ?? [];
}

function getLabel({ measurement }) {
  return measurement.content?.text ?? measurement.label?.lines.join(' ') ?? '';
}

export function getItem(label) {
  const item = listItems().find(candidate => getLabel(candidate) === label);
  if (!item) {
    const labels = JSON.stringify(listItems().map(getLabel).filter(Boolean));
    throw new Error(`No element has label "${label}". Labels: ${labels}`);
  }
  return item;
}

export function queryEdge(sourceLabel, targetLabel) {
  const [source, target] = [sourceLabel, targetLabel].map(getItem);
  return listItems().find(
    ({ measurement: { sourceId, targetId } }) =>
      sourceId === source.id && targetId === target.id,
  );
}

/** Lists the labels of all objects, on screen or not, in paint order. Blank labels are left out. */
export function listCanvasLabels() {
  return listItems()
    .filter(({ kind }) => kind === 'object')
    .map(getLabel)
    .filter(Boolean);
}

/** Lists [sourceLabel, targetLabel] for each edge and tree connector. */
export function listConnections() {
  const { items, itemsById } = getCanvasState().scene;
  return items
    .filter(({ kind }) => kind !== 'object')
    .map(({ measurement: { sourceId, targetId } }) =>
      [sourceId, targetId].map(id => getLabel(itemsById.get(id))),
    );
}

export function areConnected(sourceLabel, targetLabel) {
  return Boolean(queryEdge(sourceLabel, targetLabel));
}

export function getEdgeLabel(sourceLabel, targetLabel) {
  return getLabel(queryEdge(sourceLabel, targetLabel));
}

export function isLabelItalic(label) {
  return drawItem(getItem(label)).primitives.some(
    ({ font }) => font === 'italic',
  );
}

function queryByTestId(testID) {
  return queryViewport().findAllByProps({ testID })[0];
}

function getRingLabel(testID) {
  const ring = queryByTestId(testID);
  return ring ? getLabel(ring.props.item) : null;
}

/** Returns the label of the element inside the selection ring, or null. */
export function getSelectedLabel() {
  return getRingLabel('canvas-selection');
}

export function getHighlightedLabel() {
  return getRingLabel('canvas-highlight');
}

export function hasWarningBadge(label) {
  const badges = queryByTestId('canvas-warnings')?.parent.props.items ?? [];
  return badges.some(item => getLabel(item) === label);
}

/** Returns the props of the mounted SVG group of an element that is on or near the screen. */
export function getGroupProps(label) {
  const testID = `canvas-item-${getItem(label).id}`;
  return queryViewport().find(
    ({ type, props }) => type === G && props.testID === testID,
  ).props;
}

export function isElementDimmed(label) {
  return getGroupProps(label).fillOpacity < 1;
}

/** Returns the screen rectangle of a node, a container's header or an edge's label. */
export function getElementFrame(label) {
  return convertToScreen(
    getFocusFrame(getItem(label)),
    getCanvasState().camera,
  );
}

/** Tells whether the element lies wholly in the part of the canvas that no control covers. */
export function isElementVisible(label) {
  const { x, y, width, height } = getElementFrame(label);
  const { clearArea } = getCanvasState();
  return (
    x >= clearArea.x &&
    y >= clearArea.y &&
    x + width <= clearArea.x + clearArea.width &&
    y + height <= clearArea.y + clearArea.height
  );
}

export function isElementCentered(label) {
  const actual = getCenter(getElementFrame(label));
  const expected = getCenter(getCanvasState().clearArea);
  return Math.hypot(actual.x - expected.x, actual.y - expected.y) < 1;
}

export function getZoomPercent() {
  return Math.round(getCanvasState().camera.scale * 100);
}

/** Lists each mounted line of text. Culled and simplified elements have none. */
export function listMountedLines() {
  return queryViewport()
    .findAllByType(Text)
    .map(({ props }) => props.children);
}

export function countSvgElements() {
  return queryViewport().findAll(
    ({ type }) => typeof type === 'string' && type.startsWith('RNSVG'),
  ).length;
}
