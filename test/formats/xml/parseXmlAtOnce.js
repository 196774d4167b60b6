import { runStepsAtOnce } from '../../../src/diagram/runSteps';
import { parseXmlInSteps } from '../../../src/formats/xml/parseXml';

export function parseXmlAtOnce(bytes, options) {
  return runStepsAtOnce(parseXmlInSteps(bytes, options));
}
