import { flowChart } from './flowChart';

export const FLOW_NOTATIONS = [flowChart];
