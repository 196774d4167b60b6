/** `processes` is [[label, linkedDiagramId]]. */
function createGroup(category, label, processes) {
  return [
    {
      id: category,
      objectType: 'landscapeGroup',
      label,
      builtIn: { category },
    },
    ...processes.map(([processLabel, linkedDiagramId], index) => ({
      id: `${category}${index}`,
      objectType: category === 'core' ? 'landscapeChevron' : 'landscapeBox',
      parentId: category,
      label: processLabel,
      linkedDiagramId,
    })),
  ];
}

export const processLandscapeExample = {
  id: 'processLandscape',
  type: 'processLandscape',
  name: 'Company map',
  layoutDirection: 'right',
  objects: [
    ...createGroup('management', 'Management processes', [
      ['Set strategy', 'businessMap'],
      ['Develop the organization', 'orgChart'],
      ['Manage partners', 'bpmnConversation'],
      ['Manage finances', 'epcOrgChart'],
    ]),
    ...createGroup('core', 'Core processes', [
      ['Source goods', 'bpmnChoreography'],
      ['Win customers', 'mindMap'],
      ['Sell online', 'umlActivity'],
      ['Handle orders', 'bpmnCollaboration'],
      ['Take returns', 'flowChart'],
    ]),
    ...createGroup('support', 'Support processes', [
      ['Check invoices', 'epc'],
      ['Develop the shop', 'umlUseCase'],
      ['Manage data', 'umlClass'],
      ['Run IT systems', 'nodesEdges'],
      ['Staff health care', 'clinicalPathway'],
    ]),
  ],
  edges: [],
};
