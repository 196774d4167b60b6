import { utf8fromString } from '@exodus/bytes/utf8.js';
import fc from 'fast-check';
import { mapValues } from '../../../src/diagram/collections';
import { createExampleBundle } from '../../../src/diagram/examples/createExampleBundle';
import { copyBundle } from '../../../src/diagram/model/copy';
import { createFolder } from '../../../src/diagram/model/entities';
import { listEdges, listObjects } from '../../../src/diagram/model/queries';
import { NOTATIONS } from '../../../src/diagram/notations/registry';
import { catchRefusal } from '../../../src/diagram/operations/refusal';
import { importFile } from '../../../src/formats/importFile';
import { exportLaneway } from '../../../src/formats/laneway/exportLaneway';
import { applyOperation } from '../../diagram/operations/operationTestKit';
import {
  applyRandomEdit,
  randomEditArbitrary,
} from '../../diagram/operations/randomEdits';
import { createTestBundle } from '../../helpers/bundles';
import { createModelArbitrary } from '../../helpers/modelArbitraries';

const PARAMETERS = { seed: 1, numRuns: Number(process.env.RUN_COUNT ?? 10) };
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
const TEXT_FRAGMENTS = [
  ...'\0\u0007\t\n\r <>&"\'\\_a\u0085\u2028\ufeff\ufffd\uffff🚀',
  ...[
    '\ud800',
    '\udc00',
    ']]>',
    '&amp;',
    '&#10;',
    '_x0041_',
    '_x0041',
    '$&',
    '<!ENTITY',
  ],
];
const textArbitrary = fc.string({
  unit: fc.constantFrom(...TEXT_FRAGMENTS),
  minLength: 1,
});

function readBytes(bytes) {
  return importFile(bytes, { fileName: 'file.txt', language: 'en' });
}

function roundTripContent(content) {
  return readBytes(utf8fromString(exportLaneway(content)));
}

/** Replaces each id by the index of its first occurrence, so that a copy equals its original. */
function normalizeIds({ models, ...bundle }) {
  const json = JSON.stringify({
    ids: [
      bundle.project,
      ...bundle.attributeDefinitions,
      ...models.flatMap(model => [
        model.diagram,
        ...listObjects(model),
        ...listEdges(model),
      ]),
    ].map(({ id }) => id),
    ...bundle,
    models,
  });
  const ids = [...new Set(json.match(UUID_PATTERN))];
  return JSON.parse(json.replace(UUID_PATTERN, id => `id${ids.indexOf(id)}`));
}

function expectLosslessRoundTrip(source) {
  const bundle = copyBundle(source);
  const { bundles } = roundTripContent({ bundles: [bundle] });
  expect(bundles.map(normalizeIds)).toEqual([normalizeIds(bundle)]);
}

function buildRandomBundle(notation, { model, text, values }) {
  const [objectType] = Object.keys(notation.objectTypes);
  const addContent = element => ({
    ...element,
    label: { ...element.label, 'de-CH': text },
    description: { en: text },
    sourceData: { element: { children: [text] } },
  });
  const bundle = createTestBundle({
    languages: ['en', 'de-CH'],
    defaultLanguage: 'de-CH',
    attributeDefinitions: Object.keys(values).map(dataType => ({
      id: dataType,
      objectType,
      dataType,
      name: { en: dataType },
      options: [values.choice],
      required: values.boolean,
    })),
  });
  const objects = mapValues(model.objects, object => ({
    ...addContent(object),
    attributes: values,
  }));
  return {
    ...bundle,
    models: [{ ...model, objects, edges: mapValues(model.edges, addContent) }],
  };
}

test.each(NOTATIONS)('keeps all of a random $type project', notation => {
  const choicesArbitrary = fc.record({
    model: createModelArbitrary(notation),
    text: textArbitrary,
    values: fc.record({
      text: textArbitrary,
      choice: textArbitrary,
      number: fc.double({ noNaN: true, noDefaultInfinity: true }),
      boolean: fc.boolean(),
      date: fc.constant('2028-02-29'),
    }),
  });
  fc.assert(
    fc.property(choicesArbitrary, choices =>
      expectLosslessRoundTrip(buildRandomBundle(notation, choices)),
    ),
    PARAMETERS,
  );
});

test.each(NOTATIONS)('accepts a $type after random edits', notation => {
  const applyEdit = (model, edit) =>
    catchRefusal(() => applyOperation(model, applyRandomEdit, edit)).result ??
    model;
  fc.assert(
    fc.property(
      createModelArbitrary(notation),
      fc.array(randomEditArbitrary, { minLength: 30 }),
      (model, edits) =>
        expectLosslessRoundTrip({
          ...createTestBundle(),
          models: [edits.reduce(applyEdit, model)],
        }),
    ),
    PARAMETERS,
  );
});

test('keeps all of the example project', () => {
  expectLosslessRoundTrip(createExampleBundle());
});

test('gives an imported project a new id', () => {
  const bundle = createExampleBundle();

  const { bundles } = roundTripContent({ bundles: [bundle] });

  expect(bundles[0].project.id).not.toBe(bundle.project.id);
});

test('keeps the folder tree of a backup', () => {
  const { folders, bundles } = roundTripContent({
    folders: [
      createFolder({ id: 'inner', name: 'Acme', parentId: 'outer' }),
      createFolder({ id: 'outer', name: 'Clients' }),
    ],
    bundles: [createTestBundle({ folderId: 'inner' })],
  });

  expect(folders).toMatchObject([
    { name: 'Acme', id: bundles[0].project.folderId, parentId: folders[1].id },
    { name: 'Clients', parentId: null },
  ]);
});

test('leaves out a link to a diagram that is not in the file', () => {
  const objects = [
    { id: 'step', objectType: 'flowStep', linkedDiagramId: 'other' },
  ];

  const { bundles } = roundTripContent({
    bundles: [createTestBundle({ diagrams: [{ objects }] })],
  });

  expect(listObjects(bundles[0].models[0])[0].linkedDiagramId).toBeNull();
});
