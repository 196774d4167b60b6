import {
  listChildren,
  listObjects,
  listOutgoingEdges,
} from '../../../src/diagram/model/queries';
import {
  importXml,
  readFixture,
  wrapDefinitions,
  wrapProcess,
} from './bpmnFiles';

const listLabels = objects => objects.map(object => object.label.en);

describe('elements', () => {
  const { findEntity, skipped, bundle } = importXml(readFixture('executable'));

  test('skips nothing of a valid file', () => {
    expect(skipped).toEqual([]);
  });

  test.each([
    ['review', 'bpmnTask', { taskType: 'user' }],
    ['requested', 'bpmnStartEvent', { eventDefinition: 'message' }],
    [
      'overdue',
      'bpmnBoundaryEvent',
      { eventDefinition: 'timer', isInterrupting: false },
    ],
    ['escalated', 'bpmnEndEvent', { eventDefinition: 'signal' }],
    [
      'settle',
      'bpmnSubprocess',
      { loopType: 'sequential', isCollapsed: false },
    ],
    ['claim', 'bpmnDataObject', { isCollection: true, state: 'checked' }],
    ['receipt', 'bpmnDataObject', { dataKind: 'input' }],
  ])('reads %s as %s with %j', (id, objectType, builtIn) => {
    expect(findEntity(id)).toMatchObject({ objectType, builtIn });
  });

  test('attaches a boundary event to its activity', () => {
    expect(findEntity('overdue').builtIn.hostId).toBe(findEntity('review').id);
  });

  test('reads a condition', () => {
    expect(findEntity('toSettle').builtIn).toEqual({
      flowType: 'conditional',
      condition: '${amount < 500}',
    });
  });

  test('marks the default flow', () => {
    expect(findEntity('toUndo').builtIn.flowType).toBe('default');
  });

  test('directs an input association from the data to the activity', () => {
    expect(findEntity('readReceipt')).toMatchObject({
      sourceId: findEntity('receipt').id,
      targetId: findEntity('review').id,
    });
  });

  test('labels an unnamed reference with the name of its data store', () => {
    expect(findEntity('ledger').label).toEqual({ en: 'Ledger' });
  });

  test('attaches the annotation of a flow to the source of that flow', () => {
    expect(findEntity('noteLink').sourceId).toBe(findEntity('approved').id);
  });

  test('stores no id of the new project in sourceData', () => {
    const entities = bundle.models.flatMap(({ diagram, objects, edges }) => [
      diagram,
      ...Object.values({ ...objects, ...edges }),
    ]);
    expect(
      JSON.stringify(entities.map(entity => entity.sourceData)),
    ).not.toMatch(/[\da-f]{8}-[\da-f]{4}/);
  });

  test('stores text in the given language', () => {
    const result = importXml(wrapProcess('<task id="a" name="007"/>'), {
      language: 'de',
    });
    expect(result.findEntity('a').label).toEqual({ de: '007' });
  });

  test('tells the call of a global task from the call of a process', () => {
    const result = importXml(
      wrapDefinitions(
        '<globalTask id="a"/><process><callActivity id="b" calledElement="a"/></process>',
      ),
    );
    expect(
      [result.findEntity('b'), findEntity('callPayout')].map(
        ({ builtIn }) => builtIn.callsGlobalTask,
      ),
    ).toEqual([true, false]);
  });

  test('shows HTML documentation as plain text', () => {
    const html =
      '<![CDATA[<p style="x">Fish&nbsp;&amp; <b>chips</b></p><p>Peas</p>]]>';
    const result = importXml(
      wrapProcess(`<task id="a"><documentation>${html}</documentation></task>`),
    );
    expect(result.findEntity('a').description).toEqual({
      en: 'Fish & chips\nPeas',
    });
  });

  test.each([
    [
      'a style sheet',
      '<![CDATA[<html><style>p { color: red }</style><p>Fish</p></html>]]>',
      'Fish',
    ],
    [
      'a head without an end tag',
      '<![CDATA[<html><head><title>Menu</title><body><p>Fish</p></body></html>]]>',
      'Fish',
    ],
    [
      'white space in the end tag of a style sheet',
      '<![CDATA[<div><style>p {}</style ><p>Fish</p></div>]]>',
      'Fish',
    ],
    [
      "Word's namespace instruction",
      '<![CDATA[<p>Fish<?xml:namespace prefix = o /><o:p></o:p></p>]]>',
      'Fish',
    ],
    [
      'markup in a comment',
      '<![CDATA[<p>Fish<!--[if gte mso 9]><xml>Normal</xml><![endif]--></p>]]>',
      'Fish',
    ],
    [
      'a line break with attributes',
      '<![CDATA[<p>Fish<br class="x">Peas</p>]]>',
      'Fish\nPeas',
    ],
    [
      'table cells',
      '<![CDATA[<div><table><tr><td>Fish</td><td>2</td></tr></table></div>]]>',
      'Fish 2',
    ],
    [
      'named entities',
      '<![CDATA[<p>Pr&uuml;fung &ndash; 5 &euro;</p>]]>',
      'Prüfung – 5 €',
    ],
    [
      'comparison signs',
      '<![CDATA[<p>1 < 2 and 3 > 2</p>]]>',
      '1 < 2 and 3 > 2',
    ],
    [
      'XHTML elements',
      '<div xmlns="http://www.w3.org/1999/xhtml"><p>a &lt;b&gt;</p><p>Peas</p></div>',
      'a <b>\nPeas',
    ],
  ])('reads HTML documentation with %s', (_, html, expected) => {
    const result = importXml(
      wrapProcess(`<task id="a"><documentation>${html}</documentation></task>`),
    );
    expect(result.findEntity('a').description).toEqual({ en: expected });
  });

  test('moves a boundary event out of the subprocess that it is attached to', () => {
    const result = importXml(
      wrapProcess(
        '<subProcess id="a"><boundaryEvent id="b" attachedToRef="a"/></subProcess>',
      ),
    );
    expect(result.findEntity('b')).toMatchObject({
      parentId: null,
      builtIn: { hostId: result.findEntity('a').id },
    });
  });
});

describe('coordinates', () => {
  const { findEntity, model } = importXml(readFixture('drawn'));

  test('orders pools as drawn', () => {
    expect(listLabels(listChildren(model, null))).toEqual([
      'Customer',
      'Shop',
      'Fulfillment',
    ]);
  });

  test('orders lanes as drawn', () => {
    expect(listLabels(listChildren(model, findEntity('shop').id))).toEqual([
      'Sales',
      'Warehouse',
    ]);
  });

  test('orders the straight branch first, then the others from the top', () => {
    const targets = listOutgoingEdges(model, findEntity('split').id).map(
      edge => model.objects[edge.targetId],
    );
    expect(listLabels(targets)).toEqual(['Confirm', 'Notify', 'Pack']);
  });

  test('puts an unlisted node in the lane where it is drawn', () => {
    expect(findEntity('check').parentId).toBe(findEntity('sales').id);
  });

  test('puts a node that only the outer lane lists in the nested lane where it is drawn', () => {
    expect(findEntity('pack').parentId).toBe(findEntity('packing').id);
  });

  test('puts an annotation in the lane of what it annotates', () => {
    expect(findEntity('note').parentId).toBe(findEntity('packing').id);
  });

  test('makes the nodes drawn inside a group its members', () => {
    const members = listObjects(model).filter(
      ({ builtIn }) => builtIn.groupId === findEntity('fulfillment').id,
    );
    expect(listLabels(members)).toEqual(['Confirm', 'Pack']);
  });

  test('collapses a subprocess that is drawn collapsed', () => {
    expect(findEntity('pack').builtIn.isCollapsed).toBe(true);
  });

  test('takes drawn colors other than gray', () => {
    expect([findEntity('check').color, findEntity('notify').color]).toEqual([
      '#FFCDD2',
      null,
    ]);
  });

  test('lays out vertical pools downward', () => {
    const xml = readFixture('drawn').replace(
      'bpmnElement="shop"',
      'bpmnElement="shop" isHorizontal="false"',
    );
    expect(importXml(xml).model.diagram.layoutDirection).toBe('down');
  });
});

describe('diagrams', () => {
  const createProcess = id =>
    `<process id="${id}" name="${id}"><task id="${id}Task"/></process>`;

  test('names the project after the file', () => {
    expect(
      importXml(readFixture('drawn'), { fileName: 'A.1.bpmn20.xml' }).bundle
        .project.name,
    ).toBe('A.1');
  });

  test('links a call activity to the diagram of the process that it calls', () => {
    const { bundle, findEntity } = importXml(readFixture('executable'));
    expect(bundle.models[1].diagram).toMatchObject({
      id: findEntity('callPayout').linkedDiagramId,
      name: { en: 'Payout' },
      order: 1,
    });
  });

  test('keeps processes that exchange messages with a pool in its diagram', () => {
    const xml = wrapDefinitions(`
      <collaboration id="collaboration">
        <participant id="pool" processRef="a"/>
        <messageFlow sourceRef="aTask" targetRef="bTask"/>
        <messageFlow sourceRef="cTask" targetRef="aTask"/>
      </collaboration>
      ${['a', 'b', 'c', 'd'].map(createProcess).join('')}`);
    const { model, findEntity } = importXml(xml);
    expect(
      ['bTask', 'cTask', 'dTask'].map(id => findEntity(id).id in model.objects),
    ).toEqual([true, true, false]);
  });

  test('links the second pool of a process to the diagram that shows it', () => {
    const xml = wrapDefinitions(`
      <collaboration><participant id="first" processRef="a"/></collaboration>
      <collaboration><participant id="second" processRef="a"/></collaboration>
      ${createProcess('a')}`);
    const { findEntity } = importXml(xml);
    expect(findEntity('second').linkedDiagramId).toBe(
      findEntity('aTask').diagramId,
    );
  });
});
