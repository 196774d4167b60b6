import { resolveText } from '../model/localizedText';
import { getEdgeType } from '../notations/registry';
import { getSwatchName } from '../shapes/paints';
import { wrapLabel } from '../text/wrapText';
import { isDeepEqual } from '../isDeepEqual';

const LABEL_STYLE = { maxWidth: 110, fontSize: 13 };
const measurementCache = new WeakMap();

function wrapEdgeLabel(text, isFallback = false) {
  return text.trim() ? wrapLabel({ text, isFallback }, LABEL_STYLE) : null;
}

/** Returns the layout role, drawing style and text blocks of `edge`. */
export function measureEdge(model, edge, languageOrder) {
  const edgeType = getEdgeType(model, edge);
  const style = edgeType.getStyle(edge, model);
  const cached = measurementCache.get(edge);
  if (
    cached &&
    isDeepEqual(cached.style, style) &&
    isDeepEqual(cached.languageOrder, languageOrder)
  ) {
    return cached.measurement;
  }

  const { text, isFallback } = resolveText(edge.label, languageOrder);
  const [sourceText, targetText] = edgeType.getEndLabels(edge);
  const measurement = {
    id: edge.id,
    kind: 'edge',
    sourceId: edge.sourceId,
    targetId: edge.targetId,
    role: edgeType.role,
    isReversed: edgeType.isReversed,
    style: edge.color
      ? { ...style, stroke: `${getSwatchName(edge.color)}.stroke` }
      : style,
    label: wrapEdgeLabel(edgeType.formatLabel(text, edge), isFallback),
    sourceLabel: wrapEdgeLabel(sourceText),
    targetLabel: wrapEdgeLabel(targetText),
  };
  measurementCache.set(edge, { style, languageOrder, measurement });
  return measurement;
}
