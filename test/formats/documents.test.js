import { utf8fromString } from '@exodus/bytes/utf8.js';
import { computeScene } from '../../src/diagram/scene/computeScene';
import { listAllInReadingOrder } from '../../src/diagram/reading/listAllInReadingOrder';
import { runStepsAtOnce } from '../../src/diagram/runSteps';
import { buildDiagramPage } from '../../src/formats/pdf/buildDiagramPage';
import { buildHandbook } from '../../src/formats/pdf/buildHandbook';
import { serializeSvg } from '../../src/formats/svg/serializeSvg';
import { exportXhtml } from '../../src/formats/xhtml/exportXhtml';
import {
  getTextContent,
  listChildElements,
} from '../../src/formats/xml/xmlTree';
import { i18n } from '../../src/i18n';
import {
  createStepChain,
  createTestBundle,
  createTestModel,
} from '../helpers/bundles';
import { createMarkupBundle, MARKUP_LABELS } from '../helpers/markupBundle';
import { parseXmlAtOnce } from './xml/parseXmlAtOnce';

const OPTIONS = {
  languageOrder: ['en'],
  locale: 'en-GB',
  t: i18n.getFixedT('en'),
  date: new Date(2027, 0, 4),
  pageSize: 'a4',
};

function findElements(element, name) {
  return listChildElements(element).flatMap(child =>
    child.name === name ? [child] : findElements(child, name),
  );
}

const parseDocument = text => parseXmlAtOnce(utf8fromString(text));
const listTexts = (element, name) =>
  findElements(element, name).map(child => getTextContent(child).trim());

async function computeDrawing({ models: [model], project }) {
  const scene = await computeScene(model, ['en']);
  return {
    model,
    scene,
    title: model.diagram.name.en,
    projectName: project.name,
  };
}

describe.each([
  ['SVG', (bundle, { scene }) => serializeSvg(scene)],
  ['XHTML', bundle => exportXhtml(bundle, OPTIONS)],
  [
    'a PDF page',
    (bundle, drawing) =>
      runStepsAtOnce(buildDiagramPage(drawing, OPTIONS)).html,
  ],
  [
    'a handbook',
    (bundle, drawing) =>
      runStepsAtOnce(buildHandbook(bundle, [drawing], OPTIONS)).html,
  ],
])('markup in %s', (title, writeDocument) => {
  let root;
  beforeAll(async () => {
    const bundle = createMarkupBundle();
    root = parseDocument(writeDocument(bundle, await computeDrawing(bundle)));
  });

  test.each([...MARKUP_LABELS, 'Bell'])('keeps %s as text', label => {
    expect(getTextContent(root)).toContain(label);
  });

  test('creates no element', () => {
    expect(
      ['b', 'i', 'img', 'script'].flatMap(name => findElements(root, name)),
    ).toEqual([]);
  });
});

describe('embedded fonts', () => {
  test.each([
    ['Check order', 1],
    ['Order Заказ', 2],
    ['注文', 0],
  ])('the SVG of "%s" has %i subsets', async (label, expectedCount) => {
    const scene = await computeScene(
      createTestModel(createStepChain([label])),
      ['en'],
    );

    expect(serializeSvg(scene).match(/@font-face/g) ?? []).toHaveLength(
      expectedCount,
    );
  });
});

describe('page size', () => {
  function buildPage(width, height, pageSize) {
    const drawing = {
      scene: { width, height, items: [] },
      title: 'Returns',
      projectName: 'Shop',
    };
    return runStepsAtOnce(buildDiagramPage(drawing, { ...OPTIONS, pageSize }));
  }

  test('is landscape for a wide diagram', () => {
    expect(buildPage(2000, 400, 'a4')).toMatchObject({
      width: 842,
      height: 595,
    });
  });

  test('is portrait for a tall diagram', () => {
    expect(buildPage(400, 2000, 'letter')).toMatchObject({
      width: 612,
      height: 792,
    });
  });

  test.each([
    [900000, 100],
    [100, 900000],
    [90000, 77000],
  ])('stays within 14,400 points for %i × %i', (sceneWidth, sceneHeight) => {
    const { width, height } = buildPage(sceneWidth, sceneHeight, 'fit');

    expect(Math.max(width, height)).toBeLessThanOrEqual(14400);
  });
});

describe('tables', () => {
  const createDefinition = (id, dataType) => ({
    id,
    dataType,
    objectType: 'bpmnTask',
    name: { en: id },
  });
  const bundle = createTestBundle({
    attributeDefinitions: [
      createDefinition('Cost', 'number'),
      createDefinition('Audited', 'boolean'),
      createDefinition('Review', 'date'),
    ],
    diagrams: [
      {
        type: 'bpmnCollaboration',
        objects: [
          { id: 'pool', objectType: 'bpmnPool', label: 'Sales' },
          {
            id: 'task',
            objectType: 'bpmnTask',
            parentId: 'pool',
            label: 'Check order',
            description: 'Within a day',
            builtIn: { taskType: 'user' },
            attributes: { Cost: 0, Audited: false, Review: '2027-03-01' },
          },
          {
            id: 'end',
            objectType: 'bpmnEndEvent',
            parentId: 'pool',
            label: 'Done',
          },
        ],
        edges: [
          {
            id: 'flow',
            edgeType: 'sequence',
            sourceId: 'task',
            targetId: 'end',
            label: 'OK',
          },
        ],
      },
    ],
  });

  test('XHTML lists everything about an object', () => {
    const [, , taskRow] = findElements(
      parseDocument(exportXhtml(bundle, OPTIONS)),
      'tr',
    );

    expect(listTexts(taskRow, 'td')).toEqual([
      'User task',
      'Check order',
      'Sales',
      'OK: Done',
      'Within a day',
      'Task type: User task',
      'Cost: 0Audited: NoReview: 1 March 2027',
    ]);
  });

  test('the handbook lists only objects that have details', async () => {
    const root = parseDocument(
      runStepsAtOnce(
        buildHandbook(bundle, [await computeDrawing(bundle)], OPTIONS),
      ).html,
    );

    expect(listTexts(findElements(root, 'tbody')[0], 'strong')).toEqual([
      'Check order',
    ]);
  });

  test('the content of a collapsed subprocess is listed after it', () => {
    const model = createTestModel({
      type: 'bpmnCollaboration',
      objects: [
        { id: 'inner', objectType: 'bpmnTask', parentId: 'subprocess' },
        {
          id: 'subprocess',
          objectType: 'bpmnSubprocess',
          builtIn: { isCollapsed: true },
        },
      ],
    });

    expect(listAllInReadingOrder(model).map(({ id }) => id)).toEqual([
      'subprocess',
      'inner',
    ]);
  });

  test('a flow is listed from its start, with a merge after its branches', () => {
    const model = createTestModel({
      objects: createStepChain(['merge', 'no', 'start', 'yes']).objects,
      edges: [
        ...createStepChain(['start', 'yes', 'merge']).edges,
        ...createStepChain(['start', 'no', 'merge']).edges,
      ],
    });

    expect(listAllInReadingOrder(model).map(({ id }) => id)).toEqual([
      'start',
      'yes',
      'no',
      'merge',
    ]);
  });
});
