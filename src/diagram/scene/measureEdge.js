import { resolveText } from '../model/localizedText';
import { getEdgeType } from '../notations/registry';
import { getSwatchName } from '../shapes/paints';
import { wrapLabel } from '../text/wrapText';

const LABEL_STYLE = { maxWidth: 110, fontSize: 13 };
const labelCache = new WeakMap();

function wrapEdgeLabel(text, isFallback = false) {
  return text.trim() ? wrapLabel({ text, isFallback }, LABEL_STYLE) : null;
}

function measureLabels(edge, edgeType, languageOrder) {
  const { text, isFallback } = resolveText(edge.label, languageOrder);
  const cached = labelCache.get(edge);
  if (cached?.text === text && cached.isFallback === isFallback) {
    return cached;
  }
  const [sourceText, targetText] = edgeType.getEndLabels(edge);
  const labels = {
    text,
    isFallback,
    label: wrapEdgeLabel(edgeType.formatLabel(text, edge), isFallback),
    sourceLabel: wrapEdgeLabel(sourceText),
    targetLabel: wrapEdgeLabel(targetText),
  };
  labelCache.set(edge, labels);
  return labels;
}

/** Returns the layout role, drawing style and text blocks of `edge`. */
export function measureEdge(model, edge, languageOrder) {
  const edgeType = getEdgeType(model, edge);
  const style = edgeType.getStyle(edge, model);
  const { label, sourceLabel, targetLabel } = measureLabels(
    edge,
    edgeType,
    languageOrder,
  );
  return {
    id: edge.id,
    kind: 'edge',
    sourceId: edge.sourceId,
    targetId: edge.targetId,
    role: edgeType.role,
    isReversed: edgeType.isReversed,
    style: edge.color
      ? { ...style, stroke: `${getSwatchName(edge.color)}.stroke` }
      : style,
    label,
    sourceLabel,
    targetLabel,
  };
}
