import { defineFlowNotation } from '../../../../src/diagram/notations/flow/defineFlowNotation';

const ROLES = [
  'start',
  'step',
  'decision',
  'parallel',
  'end',
  'boundary',
  'attachment',
  'pool',
  'lane',
];

/** A notation with only the shared rules, whose object types are named after their roles. */
export const roleNotation = defineFlowNotation({
  type: 'roles',
  objectTypes: {
    ...Object.fromEntries(ROLES.map(role => [role, { role }])),
    subprocess: { isContainer: true },
  },
});
