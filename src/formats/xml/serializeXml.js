import { XMLBuilder } from 'fast-xml-parser';
import { escapeXmlAttribute, escapeXmlText } from './escapeXml';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';
const NODES_PER_STEP = 1000;

// The builder's own escaping leaves line breaks in attributes, so it is given escaped values.
const BUILDER_OPTIONS = {
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  processEntities: false,
  suppressEmptyNode: true,
  suppressBooleanAttributes: false,
  maxNestedTags: 1000,
};

/** `children` holds elements and strings. Null, undefined and false children, and null or undefined attributes, are omitted. */
export function createXmlElement(name, attributes = {}, children = []) {
  return { name, attributes, children };
}

function createBuilderElement({ name, attributes }, content) {
  const escapedAttributes = {};
  for (const key in attributes) {
    const value = attributes[key];
    if (value !== null && value !== undefined) {
      escapedAttributes[key] = escapeXmlAttribute(value);
    }
  }
  const builderElement = {};
  builderElement[name] = content;
  builderElement[':@'] = escapedAttributes;
  return builderElement;
}

function toBuilderNode(node) {
  if (typeof node === 'string') {
    return { '#text': escapeXmlText(node) };
  }
  const { children } = node;
  const content = [];
  for (let index = 0; index < children.length; index++) {
    if (children[index]) {
      content.push(toBuilderNode(children[index]));
    }
  }
  return createBuilderElement(node, content);
}

/** Counts `node` and its descendants, but stops once they exceed NODES_PER_STEP. */
function countNodes(node) {
  const children = node?.children;
  let nodeCount = 1;
  for (let index = 0; index < children?.length; index++) {
    nodeCount += countNodes(children[index]);
    if (nodeCount > NODES_PER_STEP) {
      break;
    }
  }
  return nodeCount;
}

/** Hands `nodes` to `builder` in batches. The content of a large element is written first, and handed over as text. */
function* serializeNodes(nodes, builder) {
  const fragments = [];
  let batch = [];
  let batchNodeCount = 0;
  for (const node of nodes.filter(Boolean)) {
    const nodeCount = countNodes(node);
    batch.push(
      nodeCount > NODES_PER_STEP
        ? createBuilderElement(node, [
            { '#text': yield* serializeNodes(node.children, builder) },
          ])
        : toBuilderNode(node),
    );
    batchNodeCount += nodeCount;
    if (batchNodeCount > NODES_PER_STEP) {
      fragments.push(builder.build(batch));
      batch = [];
      batchNodeCount = 0;
      yield;
    }
  }
  return [...fragments, builder.build(batch)].join('');
}

/** Adds no white space, so text is written exactly as given. */
export function serializeXmlInSteps(element) {
  return serializeNodes([element], new XMLBuilder(BUILDER_OPTIONS));
}

export function* serializeDocumentInSteps(element) {
  return `${DECLARATION}\n${yield* serializeXmlInSteps(element)}\n`;
}
