import { businessMap } from './businessMap';
import { mindMap } from './mindMap';
import { nodesEdges } from './nodesEdges';
import { orgChart } from './orgChart';
import { processLandscape } from './processLandscape';
import { umlClass } from './umlClass';
import { umlUseCase } from './umlUseCase';

export const STRUCTURE_NOTATIONS = [
  processLandscape,
  orgChart,
  umlUseCase,
  umlClass,
  nodesEdges,
  mindMap,
  businessMap,
];
