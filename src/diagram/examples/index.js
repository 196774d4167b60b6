import { bpmnChoreographyExample } from './bpmnChoreography';
import { bpmnCollaborationExample } from './bpmnCollaboration';
import { bpmnConversationExample } from './bpmnConversation';
import { businessMapExample } from './businessMap';
import { clinicalPathwayExample } from './clinicalPathway';
import { epcExample } from './epc';
import { epcOrgChartExample } from './epcOrgChart';
import { flowChartExample } from './flowChart';
import { mindMapExample } from './mindMap';
import { nodesEdgesExample } from './nodesEdges';
import { orgChartExample } from './orgChart';
import { processLandscapeExample } from './processLandscape';
import { umlActivityExample } from './umlActivity';
import { umlClassExample } from './umlClass';
import { umlUseCaseExample } from './umlUseCase';

/** The diagrams of the example project, in its order, as literals for buildModel. */
export const EXAMPLES = [
  processLandscapeExample,
  bpmnCollaborationExample,
  flowChartExample,
  orgChartExample,
  mindMapExample,
  businessMapExample,
  epcExample,
  epcOrgChartExample,
  bpmnChoreographyExample,
  bpmnConversationExample,
  umlUseCaseExample,
  umlClassExample,
  umlActivityExample,
  nodesEdgesExample,
  clinicalPathwayExample,
];
