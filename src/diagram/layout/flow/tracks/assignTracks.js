import { SPACING } from '../../spacing';
import { createLine, isChannel } from '../grid/gridLines';

/**
 * Orders the spans of a channel so that they cross least. A span whose ends
 * both turn to one side lies on that side, inside longer ones. Spans that pass
 * through lie in the middle, staggered like stairs.
 */
function compareSpans(a, b) {
  const bias = Math.sign(a.startTurn + a.endTurn);
  const difference =
    a.pin - b.pin ||
    a.startTurn + a.endTurn - (b.startTurn + b.endTurn) ||
    a.startTurn - b.startTurn ||
    (bias === 0
      ? a.startTurn * (a.start - b.start || a.end - b.end)
      : bias * (b.end - b.start - (a.end - a.start)));
  return difference || a.edge.index - b.edge.index || a.start - b.start;
}

/** Splits `channel` into tracks, and moves each span to the first track after those it overlaps. */
function splitChannel(channel, trackCounts) {
  const tracks = [];
  channel.tracks.sort(compareSpans).forEach(span => {
    let trackIndex = 0;
    for (let index = span.start; index <= span.end; index++) {
      if (trackCounts[index] > trackIndex) {
        trackIndex = trackCounts[index];
      }
    }
    trackCounts.fill(trackIndex + 1, span.start, span.end + 1);
    if (trackIndex === tracks.length) {
      const track = createLine(channel.index, SPACING.edgeToNode);
      track.isTrack = true;
      tracks.push(track);
    }
    span.line = tracks[trackIndex];
  });
  channel.tracks.forEach(span => trackCounts.fill(0, span.start, span.end + 1));
  return tracks;
}

/**
 * Returns the final lines of one axis: `lines` with each channel replaced by as
 * many tracks as its overlapping spans need. Sets each line's `order`.
 */
export function assignTracks(lines, crossLineCount) {
  const trackCounts = new Array(crossLineCount).fill(0);
  const finalLines = [];
  const addLine = line => {
    line.order = finalLines.length;
    finalLines.push(line);
  };
  for (let index = 0; index < lines.length; index++) {
    if (!isChannel(index)) {
      addLine(lines[index]);
    } else if (lines[index].tracks) {
      splitChannel(lines[index], trackCounts).forEach(addLine);
    }
  }
  return finalLines;
}
