export const PAGE_MARGIN = 16;
export const TOUCH_TARGET_SIZE = 44;
export const MAX_FORM_WIDTH = 640;
export const WIDE_WINDOW_WIDTH = 700;
/** Bottom padding that keeps the end of a list clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

/** A column with page margins, centered on wide windows. */
export const FORM_COLUMN_STYLE = {
  width: '100%',
  maxWidth: MAX_FORM_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: PAGE_MARGIN,
};

export const RADII = { input: 8, button: 10, card: 12, sheet: 20, pill: 999 };

export const SHADOWS = {
  card: '0 1px 4px rgba(16, 40, 44, 0.12)',
  floating: '0 4px 12px rgba(8, 24, 27, 0.26)',
};
