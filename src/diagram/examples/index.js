import { clinicalPathwayExample } from './clinicalPathway';
import { epcExample } from './epc';
import { epcOrgChartExample } from './epcOrgChart';
import { flowChartExample } from './flowChart';
import { umlActivityExample } from './umlActivity';

/** The diagrams of the example project, in its order, as literals for buildModel. */
export const EXAMPLES = [
  flowChartExample,
  epcExample,
  epcOrgChartExample,
  umlActivityExample,
  clinicalPathwayExample,
];
