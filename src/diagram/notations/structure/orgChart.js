import { listChildren } from '../../model/queries';
import { createPalette, findPaletteItem } from '../createPalette';
import { defineNotation } from '../defineNotation';
import {
  departmentShape,
  personShape,
  positionShape,
  staffShape,
} from './shapes/orgShapes';
import { drawOrgChartPicture } from './structurePictures';
import { listTreeWarnings, validateTreeConnection } from './treeRules';

const holderField = {
  key: 'holder',
  nameKey: 'structures.orgChart.holder',
  type: 'text',
  defaultValue: '',
};

const objectTypes = {
  orgPosition: {
    nameKey: 'structures.orgChart.position',
    shape: positionShape,
    color: 'teal',
    fields: [holderField],
  },
  orgDepartment: {
    nameKey: 'structures.orgChart.department',
    shape: departmentShape,
    color: 'teal',
  },
  orgPerson: {
    nameKey: 'structures.orgChart.person',
    shape: personShape,
    fields: [
      {
        key: 'jobTitle',
        nameKey: 'structures.orgChart.jobTitle',
        type: 'text',
        defaultValue: '',
      },
    ],
  },
  orgStaff: {
    nameKey: 'structures.orgChart.staff',
    role: 'attachment',
    shape: staffShape,
    color: 'gold',
    fields: [holderField],
  },
};

const itemIds = Object.keys(objectTypes);
const palette = createPalette(objectTypes, {
  commonIds: itemIds,
  groups: [{ groupKey: 'structures.orgChart.organization', items: itemIds }],
});

const isStaff = object => object.objectType === 'orgStaff';

/** A new child is like its siblings. The first is a department under the head, and a person elsewhere. */
function getSuccessorItem(model, object) {
  const sibling = listChildren(model, object.id)
    .filter(child => !isStaff(child))
    .pop();
  const defaultType = object.parentId ? 'orgPerson' : 'orgDepartment';
  return findPaletteItem(palette, sibling?.objectType ?? defaultType);
}

function validateParent(model, object, parent) {
  const givesStaffReports =
    (parent && isStaff(parent)) ||
    (isStaff(object) && listChildren(model, object.id).length > 0);
  return givesStaffReports ? 'structures.refusals.staffHasNoReports' : null;
}

export const orgChart = defineNotation({
  type: 'orgChart',
  group: 'flowChart',
  icon: 'lan',
  nameKey: 'structures.orgChart.name',
  shortNameKey: 'structures.orgChart.name',
  purposeKey: 'structures.orgChart.purpose',
  drawPicture: drawOrgChartPicture,
  layoutKind: 'tree',
  defaultDirection: 'down',
  objectTypes,
  palette,
  getSuccessorItem,
  getConnectorStyle: () => ({ cornerRadius: 0 }),
  validateConnection: validateTreeConnection,
  validateParent,
  listWarnings: listTreeWarnings,
});
