import { createPalette, findPaletteItem } from '../createPalette';
import { defineNotation } from '../defineNotation';
import {
  listTreeWarnings,
  validateTreeConnection,
} from '../structure/treeRules';
import {
  locationShape,
  organizationalUnitShape,
  personShape,
  positionShape,
} from './epcShapes';
import { drawEpcOrgChartPicture } from './flowPictures';

const objectTypes = {
  epcOrgUnit: {
    nameKey: 'flows.epc.organizationalUnit',
    shape: organizationalUnitShape,
    color: 'gold',
  },
  epcOrgPosition: {
    nameKey: 'flows.epc.position',
    shape: positionShape,
    color: 'gold',
  },
  epcOrgPerson: { nameKey: 'flows.epcOrgChart.person', shape: personShape },
  epcOrgLocation: {
    nameKey: 'flows.epcOrgChart.location',
    shape: locationShape,
    color: 'teal',
  },
};

const DEFAULT_CHILD_TYPES = {
  epcOrgLocation: 'epcOrgUnit',
  epcOrgUnit: 'epcOrgPosition',
  epcOrgPosition: 'epcOrgPerson',
  epcOrgPerson: 'epcOrgPerson',
};

const itemIds = Object.keys(objectTypes);
const palette = createPalette(objectTypes, {
  commonIds: itemIds,
  groups: [{ groupKey: 'flows.epcOrgChart.organization', items: itemIds }],
});

export const epcOrgChart = defineNotation({
  type: 'epcOrgChart',
  group: 'epc',
  icon: 'corporate-fare',
  nameKey: 'flows.epcOrgChart.name',
  shortNameKey: 'flows.epcOrgChart.shortName',
  purposeKey: 'flows.epcOrgChart.purpose',
  drawPicture: drawEpcOrgChartPicture,
  layoutKind: 'tree',
  getConnectorStyle: () => ({ cornerRadius: 0 }),
  defaultDirection: 'down',
  objectTypes,
  palette,
  getSuccessorItem: (model, { objectType }) =>
    findPaletteItem(palette, DEFAULT_CHILD_TYPES[objectType]),
  validateConnection: validateTreeConnection,
  listWarnings: listTreeWarnings,
});
