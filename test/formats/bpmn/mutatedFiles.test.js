import { bpmnCollaborationExample } from '../../../src/diagram/examples/bpmnCollaboration';
import { ImportError } from '../../../src/formats/ImportError';
import { createTestBundle } from '../../helpers/bundles';
import { listModelDefects } from '../../helpers/listModelDefects';
import { mutateBytes } from '../../helpers/mutateBytes';
import { encodeText, exportXml, importXml, readFixture } from './bpmnFiles';

const RUN_COUNT = Number(process.env.RUN_COUNT ?? 100);

async function exportExample() {
  const bundle = createTestBundle({
    diagrams: [bpmnCollaborationExample],
    attributeDefinitions: [
      {
        objectType: 'bpmnTask',
        name: { en: 'Risk' },
        dataType: 'choice',
        options: ['Low'],
      },
    ],
  });
  return (await exportXml(bundle, { languageOrder: ['de', 'en'] })).xml;
}

/** Resolves to null for a refused file. Exporting the result also lays it out. */
async function listImportDefects(bytes) {
  let bundle;
  try {
    ({ bundle } = importXml(bytes));
    const { xml } = await exportXml(bundle);
    return [
      ...bundle.models.flatMap(listModelDefects),
      ...(xml.match(/"(NaN|undefined)"/g) ?? []),
    ];
  } catch (error) {
    return error instanceof ImportError && !bundle ? null : [error.stack];
  }
}

test.each([
  ['an executable process', () => readFixture('executable')],
  ['a drawn collaboration', () => readFixture('drawn')],
  ['our own export', exportExample],
])(
  'a mutation of %s gives a valid model or an ImportError',
  async (description, getXml) => {
    const bytes = encodeText(await getXml());
    const results = [];
    for (let seed = 0; seed < RUN_COUNT; seed++) {
      results.push({
        seed,
        defects: await listImportDefects(mutateBytes(bytes, seed)),
      });
    }
    const accepted = results.filter(({ defects }) => defects);
    expect(accepted.filter(({ defects }) => defects.length > 0)).toEqual([]);
    expect(accepted.length).toBeGreaterThan(RUN_COUNT / 3);
  },
);
