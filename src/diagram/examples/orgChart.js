function createPosition(objectType, id, parentId, label, holder) {
  return { id, objectType, parentId, label, builtIn: { holder } };
}

/** `members` is [[name, jobTitle]]. */
function createDepartment(id, label, members) {
  return [
    { id, objectType: 'orgDepartment', parentId: 'director', label },
    ...members.map(([name, jobTitle], index) => ({
      id: `${id}${index}`,
      objectType: 'orgPerson',
      parentId: id,
      label: name,
      builtIn: { jobTitle },
    })),
  ];
}

export const orgChartExample = {
  id: 'orgChart',
  type: 'orgChart',
  name: 'Fernway organization',
  layoutDirection: 'down',
  objects: [
    createPosition(
      'orgPosition',
      'director',
      null,
      'Managing director',
      'Elena Fischer',
    ),
    createPosition(
      'orgStaff',
      'assistant',
      'director',
      'Executive assistant',
      'Noah Berg',
    ),
    createPosition(
      'orgStaff',
      'privacy',
      'director',
      'Data protection',
      'Ines Duarte',
    ),
    ...createDepartment('sales', 'Sales and marketing', [
      ['Marco Rossi', 'Head of sales'],
      ['Aiko Tanaka', 'Campaigns'],
      ['Sam Okafor', 'Customer service'],
    ]),
    ...createDepartment('operations', 'Operations', [
      ['Hanna Novak', 'Head of logistics'],
      ['Luis Ortega', 'Warehouse lead'],
      ['Mei Chen', 'Buyer'],
    ]),
    ...createDepartment('finance', 'Finance and IT', [
      ['Priya Nair', 'Head of finance'],
      ['Jonas Weber', 'Accountant'],
      ['Leila Haddad', 'Shop developer'],
    ]),
  ],
  edges: [],
};
