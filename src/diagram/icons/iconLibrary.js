// Material Design Icons by Pictogrammers; see src/assets/licenses/MaterialDesignIcons-Apache-2.0.txt.
import iconCategories from './iconCategories.json';

/**
 * [{ id, iconIds }]. A category's name is `icons.categories.<id>`. `icons.names.<iconId>` holds
 * an icon's name and then its synonyms, separated by commas.
 */
export const ICON_CATEGORIES = iconCategories;

/** Returns path data on a 24-unit grid, or null for an unknown `iconId`. */
export function getIconPath(iconId) {
  // Required here, so that start-up does not load the path data.
  const iconPaths = require('./iconPaths.generated.json');
  return Object.hasOwn(iconPaths, iconId) ? iconPaths[iconId] : null;
}
