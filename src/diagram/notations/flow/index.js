import { clinicalPathway } from './clinicalPathway';
import { epc } from './epc';
import { epcOrgChart } from './epcOrgChart';
import { flowChart } from './flowChart';
import { umlActivity } from './umlActivity';

export const FLOW_NOTATIONS = [
  flowChart,
  epc,
  epcOrgChart,
  umlActivity,
  clinicalPathway,
];
