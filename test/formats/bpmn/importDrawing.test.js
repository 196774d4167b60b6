import { computeLayout } from '../../../src/diagram/layout/computeLayout';
import { removeObject } from '../../../src/diagram/model/draft';
import { editModel } from '../../../src/diagram/model/patches';
import { buildLayoutGraph } from '../../../src/diagram/scene/buildLayoutGraph';
import { measureModel } from '../../../src/diagram/scene/measureModel';
import { findChild, getTextContent } from '../../../src/formats/xml/xmlTree';
import {
  buildDrawing,
  exportXml,
  importXml,
  wrapDefinitions,
} from './bpmnFiles';

const CONNECTED_TASKS =
  '<task id="a"/><task id="b"/><sequenceFlow id="flow" sourceRef="a" targetRef="b"/>';

function importDrawnProcess(content, positions, edgeIds) {
  return importXml(
    wrapDefinitions(
      `<process id="process">${content}</process>${buildDrawing('process', positions, edgeIds)}`,
    ),
  );
}

test.each([
  ['three branches', { b: 0, c: 100, a: -100 }, 'abc'],
  ['no straight branch', { b: 50, c: 150, a: -50 }, 'abc'],
  ['four branches', { d: 200, b: 0, c: 100, a: -100 }, 'abcd'],
])(
  'lays out a split with %s in the drawn order',
  async (_, offsets, expected) => {
    const ids = Object.keys(offsets);
    const branches = ids.map(
      id =>
        `<task id="${id}"/><sequenceFlow sourceRef="split" targetRef="${id}"/>`,
    );
    const { model, findEntity } = importDrawnProcess(
      `<exclusiveGateway id="split"/>${branches.join('')}`,
      {
        split: [0, 0],
        ...Object.fromEntries(ids.map(id => [id, [300, offsets[id]]])),
      },
    );
    const { nodes } = await computeLayout(
      buildLayoutGraph(measureModel(model, ['en'])),
    );
    const getY = id => nodes.get(findEntity(id).id).y;
    expect(ids.sort((a, b) => getY(a) - getY(b)).join('')).toBe(expected);
  },
);

describe('a data association without coordinates', () => {
  const content = `
    <startEvent id="start"/>
    <task id="save">
      <dataOutputAssociation id="write"><targetRef>archive</targetRef></dataOutputAssociation>
    </task>
    <dataStoreReference id="archive"/>
    <sequenceFlow id="flow" sourceRef="start" targetRef="save"/>`;
  const flowPositions = { start: [0, 0], save: [100, 0] };
  const positions = { ...flowPositions, archive: [100, 100] };
  const { bundle, model, findEntity } = importDrawnProcess(content, positions, [
    'flow',
  ]);

  test('is not shown', () => {
    expect(findEntity('write')).toBeUndefined();
  });

  test('is exported again', async () => {
    const { findElement } = await exportXml(bundle);
    expect(getTextContent(findChild(findElement('write'), 'targetRef'))).toBe(
      'archive',
    );
  });

  test('is left out of the export once its data is deleted', async () => {
    const edited = editModel(model, draft =>
      removeObject(draft, findEntity('archive').id),
    );
    const { findElement } = await exportXml({
      ...bundle,
      models: [edited.model],
    });
    expect(findElement('write')).toBeUndefined();
  });

  test.each([
    ['no edge at all', positions, []],
    ['only one of its ends', flowPositions, ['flow']],
  ])('is shown when the file draws %s', (_, drawnPositions, edgeIds) => {
    const imported = importDrawnProcess(content, drawnPositions, edgeIds);
    expect(imported.findEntity('write').edgeType).toBe('dataAssociation');
  });
});

test('exports vendor data on the plane, a shape and an edge again', async () => {
  const drawing = buildDrawing('process', { a: [0, 0], b: [100, 0] }, [
    'flow',
  ]).replace(/bpmnElement="(process|a|flow)"/g, '$& v:alias="$1"');
  const { bundle } = importXml(
    wrapDefinitions(
      `<process id="process">${CONNECTED_TASKS}</process>${drawing}`,
      'xmlns:v="urn:vendor"',
    ),
  );
  const { findElement } = await exportXml(bundle);
  expect(
    ['process_plane', 'a_di', 'flow_di'].map(
      id => findElement(id).attributes['v:alias'],
    ),
  ).toEqual(['process', 'a', 'flow']);
});

test('reads a tall pool without isHorizontal as vertical', () => {
  const { model } = importXml(
    wrapDefinitions(`<collaboration id="c"><participant id="pool" processRef="process"/></collaboration>
      <process id="process">${CONNECTED_TASKS}</process>
      ${buildDrawing('c', { pool: [0, 0, 150, 400], a: [50, 50], b: [50, 200] })}`),
  );
  expect(model.diagram.layoutDirection).toBe('down');
});

test.each([
  ['rgb(187, 222, 251)', '#BBDEFB'],
  ['#f80', '#FF8800'],
  ['rgb(255, 255, 255)', null],
  ['rgb(300, 0, 0)', null],
])('reads the fill %s as %s', (fill, expected) => {
  const drawing = buildDrawing('process', { a: [0, 0] }).replace(
    'bpmnElement="a"',
    `$& bioc:fill="${fill}"`,
  );
  const { findEntity } = importXml(
    wrapDefinitions(
      `<process id="process"><task id="a"/></process>${drawing}`,
      'xmlns:bioc="http://bpmn.io/schema/bpmn/biocolor/1.0"',
    ),
  );
  expect(findEntity('a').color).toBe(expected);
});

test('exports the envelope of a message flow again', async () => {
  const drawing = buildDrawing('c', { a: [0, 0], b: [0, 100] }, [
    'flow',
  ]).replace('bpmnElement="flow"', '$& messageVisibleKind="non_initiating"');
  const { bundle } = importXml(
    wrapDefinitions(`<collaboration id="c"><participant id="a"/><participant id="b"/>
      <messageFlow id="flow" sourceRef="a" targetRef="b"/></collaboration>${drawing}`),
  );
  const { findElement } = await exportXml(bundle);
  expect(findElement('flow_di').attributes.messageVisibleKind).toBe(
    'non_initiating',
  );
});

describe('waypoints', () => {
  const WAYPOINT = '<waypoint x="1" y="2"/>';
  const drawing = buildDrawing('process', { a: [0, 0] }).replace(
    '</d:BPMNPlane>',
    `<d:BPMNEdge>${WAYPOINT}\n${WAYPOINT}\n</d:BPMNEdge>$&`,
  );

  test.each([
    [
      'a script',
      `<script><![CDATA[${WAYPOINT}]]></script>`,
      '&lt;waypoint x="1" y="2"/&gt;',
    ],
    [
      'an extension',
      `<extensionElements><route xmlns="urn:vendor">${WAYPOINT}</route></extensionElements>`,
      '<ns:waypoint x="1" y="2"/>',
    ],
  ])('stay in %s', async (_, content, expected) => {
    const { bundle } = importXml(
      wrapDefinitions(
        `<process id="process"><scriptTask id="a">${content}</scriptTask></process>${drawing}`,
      ),
    );
    expect((await exportXml(bundle)).xml).toContain(expected);
  });

  test('count toward the line of an error', () => {
    expect(() => importXml(wrapDefinitions(`${drawing}</process>`))).toThrow(
      expect.objectContaining({ values: { line: 5 } }),
    );
  });
});
