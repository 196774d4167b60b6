import fc from 'fast-check';
import { getNotation } from '../../../src/diagram/notations/registry';
import { insertOutline } from '../../../src/diagram/wizard/insertOutline';
import { convertToSteps } from '../../../src/formats/outline/convertToSteps';
import { readOutline } from '../../../src/formats/outline/readOutline';
import { applyOperation } from '../../diagram/operations/operationTestKit';
import { applySteps, WORDS } from '../../diagram/wizard/wizardTestKit';
import { createTestModel } from '../../helpers/bundles';
import { listModelDefects } from '../../helpers/listModelDefects';

const OPTIONS = { seed: 8, numRuns: Number(process.env.RUN_COUNT ?? 200) };
const SAMPLES = [
  '1. Receive\n2. Complete?\n   a) Yes: Approve\n   b) No: Urgent?\n      - Today -> Phone\n      - Later\n3. Archive',
  '·\tReceive\r\no\tComplete?\r\n§\tYes\r\n§\tApprove\r\n·\tArchive',
  '> # Receive\n> - [ ] Complete?\n>   1.1 Approve\n>   1.2 Phone\n>\n> **Archive**',
];
const FRAGMENTS = [
  ...'\n\r\t ?:>-*#•\u00a0\u2028\ufeff\0',
  '\n    ',
  '1.',
  'a) ',
  '[x]',
  '->',
  'No:',
  '__proto__',
  '{{name}}',
  '$t(x)',
];
const KEYWORD_PATTERN =
  /Receive|Complete|Approve|Urgent|Today|Phone|Later|Archive/g;

const arbitraryMutation = fc.record({
  position: fc.nat(),
  deleteCount: fc.nat(4),
  insertedText: fc.oneof(
    fc.constantFrom(...FRAGMENTS),
    fc.string({ unit: 'binary', maxLength: 3 }),
  ),
});

function applyMutation(text, { position, deleteCount, insertedText }) {
  const index = position % text.length;
  return text.slice(0, index) + insertedText + text.slice(index + deleteCount);
}

const arbitraryText = fc
  .tuple(
    fc.constantFrom(...SAMPLES),
    fc.array(arbitraryMutation, { maxLength: 8 }),
  )
  .map(([sample, mutations]) => mutations.reduce(applyMutation, sample));

function buildModelFrom(type, text) {
  const model = createTestModel({ type });
  const items = readOutline(text);
  return getNotation(type).isTree
    ? applyOperation(model, insertOutline, { items, language: 'en' })
    : applySteps(model, convertToSteps(items, WORDS));
}

test.each(['flowChart', 'epc', 'orgChart'])(
  'a mutated outline gives a valid %s that has all of its words',
  type => {
    fc.assert(
      fc.property(arbitraryText, text => {
        const model = buildModelFrom(type, text);
        const modelText = JSON.stringify(model);
        const keywords = text.match(KEYWORD_PATTERN) ?? [];
        expect(listModelDefects(model)).toEqual([]);
        expect(keywords.filter(word => !modelText.includes(word))).toEqual([]);
      }),
      OPTIONS,
    );
  },
);
