// The colors of exported documents, which always have the light theme.
import { COLORS } from '../constants/colors';

const { light, dark } = COLORS;

export const DOCUMENT_COLORS = {
  ...light,
  accent: light.selectionStroke,
  headingText: light.headerBackground,
  // Darker than on the screen, for small print.
  textMuted: '#5B6770',
  coverFill: '#1E5058',
  coverEdgeStroke: '#5E9199',
  coverShapeStroke: dark.controlFill,
};
