import { readFileSync } from 'node:fs';
import path from 'node:path';
import { zipSync } from 'fflate';
import { listObjects } from '../../../src/diagram/model/queries';
import { getNotation } from '../../../src/diagram/notations/registry';
import { computeScene } from '../../../src/diagram/scene/computeScene';
import { ImportError } from '../../../src/formats/ImportError';
import { importFile } from '../../../src/formats/importFile';
import { exportLaneway } from '../../../src/formats/laneway/exportLaneway';
import { serializeSvg } from '../../../src/formats/svg/serializeSvg';
import { i18n } from '../../../src/i18n';
import { listModelDefects } from '../../helpers/listModelDefects';
import { mutateBytes } from '../../helpers/mutateBytes';

const RUN_COUNT = Number(process.env.RUN_COUNT ?? 300);
const TIMESTAMPS =
  'createdAt="2027-01-04T09:00:00.000Z" updatedAt="2027-01-04T09:00:00.000Z"';
const VALID_FILE = `<?xml version="1.0" encoding="UTF-8"?>
<laneway version="1">
  <folder id="f1" name="Clients" ${TIMESTAMPS}/>
  <project name="Shop" folderId="f1" languages="en de" defaultLanguage="en" ${TIMESTAMPS}>
    <attributeDefinition id="a1" objectType="bpmnTask" dataType="number" required="false" order="0">
      <name language="en" text="Cost"/>
    </attributeDefinition>
    <diagram id="d1" type="bpmnCollaboration" layoutDirection="right" order="0" ${TIMESTAMPS}>
      <name language="en" text="Orders"/>
      <object id="o1" type="bpmnSubprocess" order="0"/>
      <object id="o2" type="bpmnTask" order="1" parentId="o1" color="#E6F0F1">
        <label language="de" text="Prüfen"/>
        <builtIn>{"taskType":"user"}</builtIn>
        <attribute definitionId="a1" value="2.5"/>
      </object>
      <object id="o3" type="bpmnBoundaryEvent" order="2"><builtIn>{"hostId":"o1"}</builtIn></object>
      <object id="o4" type="bpmnEndEvent" order="3"/>
      <edge id="e1" type="sequence" order="0" sourceId="o1" targetId="o4" arrowHead="filled"/>
    </diagram>
  </project>
</laneway>`;

function readBytes(buffer) {
  return importFile(new Uint8Array(buffer), {
    fileName: 'Shop.laneway',
    language: 'en',
  });
}

/** Returns { content } or, for a refused file, the { message } that the user sees. */
function tryImport(buffer) {
  try {
    return { content: readBytes(buffer) };
  } catch (error) {
    if (!(error instanceof ImportError)) {
      throw error;
    }
    return { message: i18n.t(error.messageKey, error.values) };
  }
}

test.each([
  [
    'a newer version',
    'version="1">',
    'version="2"><future/>',
    'Update the app to open it',
  ],
  [
    'a missing version',
    ' version="1">',
    '>',
    '“version” is missing or not valid',
  ],
  ['an unknown diagram type', 'bpmnCollaboration', 'gantt', 'the type “gantt”'],
  [
    'an unknown object type',
    'bpmnEndEvent',
    'constructor',
    'the type “constructor”',
  ],
  ['an unknown edge type', '"sequence"', '"pipe"', 'the type “pipe”'],
  [
    'an unknown element',
    '<label ',
    '<lable ',
    'project 1 › diagram 1 › object 2 › lable',
  ],
  ['an invalid color', '#E6F0F1', 'red', 'object 2 › color'],
  [
    'a default language outside the project',
    'defaultLanguage="en"',
    'defaultLanguage="fr"',
    'defaultLanguage',
  ],
  ['a duplicate id', 'id="o4"', 'id="o1"', 'uses the id “o1” twice'],
  ['a missing edge target', 'targetId="o4"', 'targetId="o9"', 'refers to “o9”'],
  ['a missing parent', 'parentId="o1"', 'parentId="o9"', 'refers to “o9”'],
  ['a missing host', '"hostId":"o1"', '"hostId":"o9"', 'refers to “o9”'],
  ['a missing folder', 'folderId="f1"', 'folderId="f9"', 'refers to “f9”'],
  [
    'a missing attribute definition',
    'definitionId="a1"',
    'definitionId="a9"',
    'refers to “a9”',
  ],
  [
    'a missing linked diagram',
    'id="o4"',
    'id="o4" linkedDiagramId="d9"',
    'refers to “d9”',
  ],
  ['an object cycle', 'id="o1"', 'id="o1" parentId="o2"', 'lies inside itself'],
  ['a folder cycle', 'id="f1"', 'id="f1" parentId="f1"', 'lies inside itself'],
  [
    'a parent that is no container',
    'parentId="o1"',
    'parentId="o4"',
    'o2 › parentId',
  ],
  ['a boundary event without host', '"hostId":"o1"', '', 'o3 › hostId'],
  ['an unknown choice', '"user"', '"robot"', 'o2 › taskType'],
  [
    'a built-in value of the wrong type',
    '"taskType":"user"',
    '"state":7',
    'o2 › state',
  ],
  ['damaged JSON', '"user"}', '"user"', 'object 2 › builtIn'],
  [
    'deeply nested JSON',
    '"user"',
    `"user","x":${'['.repeat(400)}${']'.repeat(400)}`,
    'object 2 › builtIn',
  ],
])('refuses %s', (title, original, replacement, expectedMessage) => {
  const { message } = tryImport(
    Buffer.from(VALID_FILE.replace(original, replacement)),
  );

  expect(message).toContain(expectedMessage);
});

test('refuses text that is not in the declared encoding', () => {
  expect(tryImport(Buffer.from(VALID_FILE, 'latin1')).message).toContain(
    'save it as UTF-8',
  );
});

test.each([
  ['Windows line ends', Buffer.from(VALID_FILE.replace(/\n/g, '\r\n'))],
  ['a byte order mark', Buffer.from(`\ufeff${VALID_FILE}`)],
  ['UTF-16', Buffer.from(`\ufeff${VALID_FILE}`, 'utf16le')],
])('reads a file with %s', (title, buffer) => {
  expect(listObjects(readBytes(buffer).bundles[0].models[0])[1].label).toEqual({
    de: 'Prüfen',
  });
});

test('accepts a diagram without a name', () => {
  const { bundles } = readBytes(
    Buffer.from(VALID_FILE.replace('<name language="en" text="Orders"/>', '')),
  );

  expect(bundles[0].models[0].diagram.name).toEqual({ en: 'd1' });
});

test('reports an attribute value that does not fit its data type', () => {
  const { skipped } = readBytes(Buffer.from(VALID_FILE.replace('2.5', 'high')));

  expect(skipped).toMatchObject([{ name: 'Cost: high' }]);
});

test(
  `refuses or draws each of ${RUN_COUNT} mutated files`,
  async () => {
    const backup = readBytes(
      readFileSync(
        path.join(__dirname, '../../fixtures/version1/backup.laneway'),
      ),
    );
    const sources = backup.bundles.flatMap(bundle =>
      bundle.models.map(model =>
        Buffer.from(
          exportLaneway({
            ...backup,
            bundles: [{ ...bundle, models: [model] }],
          }),
        ),
      ),
    );
    let drawnCount = 0;
    for (let seed = 0; seed < RUN_COUNT; seed++) {
      const { content } = tryImport(
        mutateBytes(sources[seed % sources.length], seed),
      );
      for (const model of content?.bundles.flatMap(bundle => bundle.models) ??
        []) {
        expect({ seed, defects: listModelDefects(model) }).toEqual({
          seed,
          defects: [],
        });
        getNotation(model.diagram.type).listWarnings(model);
        expect(serializeSvg(await computeScene(model, ['en']))).toContain(
          '</svg>',
        );
        drawnCount++;
      }
    }
    expect(drawnCount).toBeGreaterThan(0);
  },
  RUN_COUNT * 200,
);

test(`refuses or reads each of ${RUN_COUNT} mutated zips`, () => {
  const archive = zipSync(
    { 'Shop.laneway': Buffer.from(VALID_FILE) },
    { mtime: '2027-01-04T09:00:00' },
  );

  const results = Array.from({ length: RUN_COUNT }, (_, seed) =>
    tryImport(mutateBytes(archive, seed)),
  );

  const models = results.flatMap(
    ({ content }) => content?.bundles.flatMap(bundle => bundle.models) ?? [],
  );
  expect(results.some(({ message }) => message)).toBe(true);
  expect(models.flatMap(listModelDefects)).toEqual([]);
});
