import fc from 'fast-check';
import { NOTATIONS } from '../../src/diagram/notations/registry';
import { catchRefusal } from '../../src/diagram/operations/refusal';
import { exportLaneway } from '../../src/formats/laneway/exportLaneway';
import { applyOperation } from '../diagram/operations/operationTestKit';
import { exportXml, importXml, readFixture } from '../formats/bpmn/bpmnFiles';
import { listDocumentDefects } from '../formats/bpmn/listDocumentDefects';
import { createTestBundle } from '../helpers/bundles';
import {
  applyUserEdit,
  createNewModel,
  userEditArbitrary,
} from './randomUserEdits';

const PARAMETERS = { seed: 1, numRuns: Number(process.env.RUN_COUNT ?? 8) };
const editsArbitrary = fc.array(userEditArbitrary, {
  maxLength: 120,
  size: 'max',
});

const createNewProject = ({ type }) => ({
  title: `a new ${type}`,
  bundle: {
    ...createTestBundle({ languages: ['en', 'de'] }),
    models: [createNewModel(type)],
  },
});
const IMPORTED_PROJECTS = ['drawn', 'executable'].map(name => ({
  title: `${name}.bpmn`,
  bundle: importXml(readFixture(name)).bundle,
}));

function editBundle(bundle, edits) {
  const tryEdit = (model, edit) =>
    catchRefusal(() => applyOperation(model, applyUserEdit, edit)).result ??
    model;
  return {
    ...bundle,
    models: bundle.models.map(model => edits.reduce(tryEdit, model)),
  };
}

test.each([...NOTATIONS.map(createNewProject), ...IMPORTED_PROJECTS])(
  'the Laneway file of $title reads back unchanged after random edits',
  ({ bundle }) => {
    fc.assert(
      fc.property(editsArbitrary, edits => {
        const xml = exportLaneway({ bundles: [editBundle(bundle, edits)] });

        const { bundle: importedBundle } = importXml(xml);

        expect(exportLaneway({ bundles: [importedBundle] })).toBe(xml);
      }),
      PARAMETERS,
    );
  },
);

test.each([
  createNewProject({ type: 'bpmnCollaboration' }),
  ...IMPORTED_PROJECTS,
])('$title exports as valid BPMN after random edits', async ({ bundle }) => {
  const documents = [];
  for (const edits of fc.sample(editsArbitrary, PARAMETERS)) {
    documents.push((await exportXml(editBundle(bundle, edits))).xml);
  }

  expect(await listDocumentDefects(...documents)).toEqual([]);
});
