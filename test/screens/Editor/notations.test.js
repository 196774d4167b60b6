import { waitFor } from '@testing-library/react-native';
import { NOTATIONS } from '../../../src/diagram/notations/registry';
import { listCanvasLabels, listConnections } from '../../helpers/canvas';
import { pressControl } from '../../helpers/renderApp';
import { enterLines, enterText, openEditor } from './editorTestKit';

const CHAIN = ['A>B', 'B>C', 'C>D'];
const TREE = ['A>B', 'A>C', 'C>D'];

// A is the first element, Return adds B and C, and the dock item adds D.
// Each value is [dock item, expected object types, expected connections].
const CASES = {
  bpmnCollaboration: [
    'End',
    'bpmnStartEvent bpmnTask bpmnTask bpmnEndEvent',
    CHAIN,
  ],
  bpmnChoreography: [
    'End',
    'choreographyStartEvent choreographyTask choreographyTask choreographyEndEvent',
    CHAIN,
  ],
  bpmnConversation: [
    'Conversation',
    'conversationParticipant conversation conversationParticipant conversation',
    CHAIN,
  ],
  epc: ['Function', 'epcEvent epcFunction epcEvent epcFunction', CHAIN],
  epcOrgChart: [
    'Person',
    'epcOrgUnit epcOrgPosition epcOrgPosition epcOrgPerson',
    TREE,
  ],
  flowChart: ['End', 'flowStart flowStep flowStep flowEnd', CHAIN],
  processLandscape: [
    'Group',
    'landscapeChevron landscapeChevron landscapeChevron landscapeGroup',
    [],
  ],
  orgChart: [
    'Person',
    'orgPosition orgDepartment orgDepartment orgPerson',
    TREE,
  ],
  umlUseCase: ['Actor', 'umlActor umlUseCase umlUseCase umlActor', TREE],
  umlClass: ['Interface', 'umlClass umlClass umlClass umlInterface', CHAIN],
  umlActivity: [
    'Decision',
    'umlInitialNode umlAction umlAction umlDecision',
    CHAIN,
  ],
  mindMap: ['Topic', 'mindNode mindNode mindNode mindNode', TREE],
  nodesEdges: ['Circle', 'node node node node', CHAIN],
  businessMap: [
    'Goal',
    'businessTile businessTile businessTile businessTile',
    [],
  ],
  clinicalPathway: [
    'Discharge',
    'clinicalState clinicalAssessment clinicalTreatment clinicalDischarge',
    CHAIN,
  ],
};

test.each(NOTATIONS.map(({ type }) => type))(
  'builds a %s through the controls of the editor',
  async type => {
    const [itemName, expectedTypes, expectedConnections] = CASES[type];
    const { readObjects } = await openEditor({ type });
    await pressControl(/^Begin with/);
    await enterLines('A', 'B', 'C');
    await pressControl('Done');
    await pressControl(`Add ${itemName}`);
    await enterText('D');

    await waitFor(() =>
      expect(listCanvasLabels().sort()).toEqual(['A', 'B', 'C', 'D']),
    );
    expect(listConnections().map(labels => labels.join('>'))).toEqual(
      expectedConnections,
    );
    expect(
      (await readObjects()).map(({ objectType }) => objectType).join(' '),
    ).toBe(expectedTypes);
  },
);
