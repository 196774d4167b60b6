// `sourceData` holds what is left of an element once the model has taken its share.
import { visitInBatches } from '../../../diagram/runSteps';
import { createXmlElement } from '../../xml/serializeXml';
import { splitName } from '../../xml/xmlNames';
import { isElement } from '../../xml/xmlTree';

// The exporter derives these from the model.
const DERIVED_ATTRIBUTES = ['name', 'default'];
const SHARED_ROOT_NAMES = ['import', 'extension'];
// Colors are excluded because the exporter writes the model's.
const VENDOR_ATTRIBUTE_PATTERN = /^(?!(?:color|bioc|xsi):)[^:]+:/;
const MESSAGE_VISIBLE_KINDS = ['initiating', 'non_initiating'];

const isOwnExtension = name => splitName(name).prefix === 'laneway';

function extractRemainder(source, element, omittedAttributes = []) {
  const attributes = {};
  for (const name in element.attributes) {
    if (!omittedAttributes.includes(name) && !isOwnExtension(name)) {
      attributes[name] = element.attributes[name];
    }
  }
  const children = element.children
    .filter(
      child =>
        !isElement(child) ||
        !(source.consumedElements.has(child) || isOwnExtension(child.name)),
    )
    .map(child => (isElement(child) ? extractRemainder(source, child) : child))
    .filter(
      child => child.name !== 'extensionElements' || child.children.length > 0,
    );
  return createXmlElement(element.name, attributes, children);
}

/** `messageVisibleKind` makes other tools draw an envelope on a message flow. */
function isPreservedAttribute([name, value]) {
  return name === 'messageVisibleKind'
    ? MESSAGE_VISIBLE_KINDS.includes(value)
    : VENDOR_ATTRIBUTE_PATTERN.test(name);
}

/** Returns { figureAttributes } with the preserved attributes of a shape, edge or plane, or null if it has none. */
function extractFigureAttributes(figure) {
  const attributes = Object.entries(figure?.element.attributes ?? {}).filter(
    isPreservedAttribute,
  );
  return attributes.length > 0
    ? { figureAttributes: Object.fromEntries(attributes) }
    : null;
}

function buildObjectSourceData(source, node, plan) {
  const { element, process, scope, isListedInLane, calledProcessId } = node;
  return {
    element: extractRemainder(source, element, DERIVED_ATTRIBUTES),
    ...extractFigureAttributes(source.drawing.figuresById.get(node.figureId)),
    ...(process && { process: extractRemainder(source, process) }),
    ...(scope === plan.process && { isPoolless: true }),
    ...(isListedInLane && { isListedInLane }),
    ...(calledProcessId && { calledProcessId }),
  };
}

/**
 * Returns the Set of root elements that `elements` need, directly or through another.
 * Any value equal to an id counts, because extensions refer to messages and errors too.
 */
function collectUsedRoots(source, elements) {
  const usedRoots = new Set();
  const pendingElements = [...elements];
  function addRoot(id) {
    const root = source.rootsById.get(id);
    if (root && !source.consumedElements.has(root) && !usedRoots.has(root)) {
      usedRoots.add(root);
      pendingElements.push(root);
    }
  }
  const addChild = child =>
    isElement(child) ? pendingElements.push(child) : addRoot(child);
  while (pendingElements.length > 0) {
    const { attributes, children } = pendingElements.pop();
    Object.values(attributes).forEach(addRoot);
    children.forEach(addChild);
  }
  return usedRoots;
}

/** Each diagram keeps the root elements that it uses. The first also keeps those that none uses. */
function distributeRoots(source, contents) {
  const roots = source.definitions.children.filter(
    root => !source.consumedElements.has(root),
  );
  const rootIndices = new Map(roots.map((root, index) => [root, index]));
  const sharedRoots = roots.filter(({ name }) =>
    SHARED_ROOT_NAMES.includes(name),
  );
  const rootLists = contents.map(content => [
    ...sharedRoots,
    ...collectUsedRoots(source, content.roots),
  ]);
  const usedRoots = new Set(rootLists.flat());
  const unusedRoots = roots.filter(root => !usedRoots.has(root));
  rootLists[0] = [
    ...rootLists[0],
    ...unusedRoots,
    ...collectUsedRoots(source, unusedRoots),
  ];
  const remainders = roots.map(root => extractRemainder(source, root));
  return rootLists.map(rootList =>
    [...new Set(rootList)]
      .filter(root => rootIndices.has(root))
      .map(root => rootIndices.get(root))
      .sort((a, b) => a - b)
      .map(index => remainders[index]),
  );
}

function buildEdgeSourceData(
  source,
  { edge, element, sourceNode, targetNode },
) {
  const isAcrossScopes =
    edge.edgeType === 'sequence' && sourceNode.scope !== targetNode.scope;
  return {
    element: extractRemainder(source, element, DERIVED_ATTRIBUTES),
    ...extractFigureAttributes(
      source.drawing.figuresById.get(element.attributes.id),
    ),
    ...(edge.builtIn.flowType === 'default' && { isDefault: true }),
    ...(isAcrossScopes && { isAcrossScopes }),
  };
}

/** Sets `sourceData` on the diagram, objects and edges of each of `contents`. */
export function* assignSourceData(source, contents) {
  const rootLists = distributeRoots(source, contents);
  const definitions = extractRemainder(source, {
    ...source.definitions,
    children: [],
  });
  for (const [index, content] of contents.entries()) {
    const { plan, diagram, nodes, connections } = content;
    diagram.sourceData = {
      namespaces: source.namespaces,
      definitions: { ...definitions, children: rootLists[index] },
      ...extractFigureAttributes(plan.plane),
      ...(plan.collaboration && {
        collaboration: extractRemainder(source, plan.collaboration),
      }),
      ...(plan.process && { process: extractRemainder(source, plan.process) }),
    };
    yield* visitInBatches(nodes, node => {
      node.object.sourceData = buildObjectSourceData(source, node, plan);
    });
    yield* visitInBatches(connections, connection => {
      connection.edge.sourceData = buildEdgeSourceData(source, connection);
    });
  }
}
