import { removeObject } from '../../../src/diagram/model/draft';
import { editModel } from '../../../src/diagram/model/patches';
import { listObjects } from '../../../src/diagram/model/queries';
import { findChild } from '../../../src/formats/xml/xmlTree';
import { listModelDefects } from '../../helpers/listModelDefects';
import {
  buildDrawing,
  exportXml,
  importXml,
  wrapDefinitions,
  wrapProcess,
} from './bpmnFiles';
import { listDocumentDefects } from './listDocumentDefects';

const TASKS = '<task id="a"/><task id="b"/>';

describe('misplaced elements', () => {
  test.each([
    [
      'a sequence flow in another process',
      `<process><task/><sequenceFlow id="x" sourceRef="a" targetRef="b"/></process><process>${TASKS}</process>`,
    ],
    [
      'a message flow in a process',
      '<process><task id="a"/><messageFlow id="x" sourceRef="a" targetRef="b"/></process><process><task id="b"/></process>',
    ],
    ['a lane outside a lane set', `<process><lane id="x"/>${TASKS}</process>`],
    [
      'a data store reference in a collaboration',
      `<collaboration><dataStoreReference id="x"/></collaboration><process>${TASKS}</process>`,
    ],
    [
      'an annotation beside the process',
      `<process>${TASKS}</process><textAnnotation id="x"/>`,
    ],
  ])('shows %s in the diagram of the tasks', (_, content) => {
    const { findEntity, skipped } = importXml(wrapDefinitions(content));
    expect(skipped).toEqual([]);
    expect(findEntity('x').diagramId).toBe(findEntity('a').diagramId);
  });

  test('keeps a message that a process declares', async () => {
    const { bundle } = importXml(
      wrapProcess('<message id="order"/><sendTask id="a" messageRef="order"/>'),
    );
    const { findElement } = await exportXml(bundle);
    expect(findElement('a').attributes.messageRef).toBe('order');
  });

  test('moves a vendor element into extensionElements', async () => {
    const { bundle } = importXml(
      wrapProcess('<task id="a"><v:style/></task>', 'xmlns:v="urn:vendor"'),
    );
    const { findElement } = await exportXml(bundle);
    const extensions = findChild(findElement('a'), 'extensionElements');
    expect(findChild(extensions, 'v:style').namespace).toBe('urn:vendor');
  });
});

describe('attribute values', () => {
  test('exports empty and misspelled values in valid form', async () => {
    const { bundle, skipped } = importXml(
      wrapProcess(`<task id="a" isForCompensation="True" startQuantity="" completionQuantity="1.0"/>
        <callActivity calledElement=""/><exclusiveGateway gatewayDirection="diverging"/>`),
    );
    const { xml, findElement } = await exportXml(bundle);
    expect(skipped).toEqual([]);
    expect(findElement('a').attributes.isForCompensation).toBe('true');
    expect(await listDocumentDefects(xml)).toEqual([]);
  });

  test("keeps an expression's type from another language", async () => {
    const { bundle } = importXml(
      wrapProcess(
        `${TASKS}<sequenceFlow sourceRef="a" targetRef="b">
          <conditionExpression id="x" evaluatesToTypeRef="java:java.lang.Boolean">isPaid</conditionExpression>
        </sequenceFlow>`,
        'xmlns:java="urn:java"',
      ),
    );
    const { findElement } = await exportXml(bundle);
    expect(findElement('x').attributes.evaluatesToTypeRef).toBe(
      'java:java.lang.Boolean',
    );
  });
});

test('exports a valid file for an empty data association', async () => {
  const { bundle } = importXml(
    wrapProcess('<callActivity><dataInputAssociation/></callActivity>'),
  );
  const { xml } = await exportXml(bundle);
  expect(await listDocumentDefects(xml)).toEqual([]);
});

describe('data without a reference', () => {
  const WRITER =
    '<task id="a"><dataOutputAssociation id="write"><targetRef>data</targetRef></dataOutputAssociation></task>';

  test.each([
    [
      'a drawn data store',
      `<dataStore id="data" name="Orders"/><process id="p">${WRITER}</process>
      ${buildDrawing('p', { a: [0, 0], data: [0, 100] }, ['write'])}`,
    ],
    [
      'a data object in a file without coordinates',
      `<process><dataObject id="data" name="Orders"/>${WRITER}</process>`,
    ],
  ])('connects %s', (_, content) => {
    const { model, findEntity } = importXml(wrapDefinitions(content));
    expect(model.objects[findEntity('write').targetId].label).toEqual({
      en: 'Orders',
    });
  });

  test('shows a data store once when its shape stands for an undrawn reference', () => {
    const { model } = importXml(
      wrapDefinitions(`<dataStore id="data"/><process id="p"><dataStoreReference dataStoreRef="data"/></process>
        ${buildDrawing('p', { data: [0, 0] })}`),
    );
    expect(listObjects(model)).toHaveLength(1);
  });
});

describe('invisible pools', () => {
  const XML =
    wrapDefinitions(`<process id="empty"/><process id="p"><task id="a"/></process>
    <collaboration id="c">
      <participant id="main" processRef="empty"/><participant id="actor"/>
      <participant id="sales" name="Sales" processRef="p"/><participant id="bank" name="Bank"/>
      <messageFlow sourceRef="a" targetRef="bank"/>
    </collaboration>
    ${buildDrawing('c', { main: [0, 0, 0, 0], sales: [0, 0, 400, 200], a: [50, 50] })}`);
  const listPoolNames = ({ model }) =>
    listObjects(model)
      .filter(({ objectType }) => objectType === 'bpmnPool')
      .map(({ label }) => label.en);

  test('shows only the pools that are drawn or connected', () => {
    expect(listPoolNames(importXml(XML))).toEqual(['Sales', 'Bank']);
  });

  test('takes the shape of a process for that of its pool', () => {
    const xml = XML.replace('bpmnElement="sales"', 'bpmnElement="p"');
    expect(listPoolNames(importXml(xml))).toEqual(['Sales', 'Bank']);
  });

  test('exports the others, still invisible', async () => {
    const { xml, findElement } = await exportXml(importXml(XML).bundle);
    expect(findElement('main').attributes.processRef).toBe('empty');
    expect(findElement('actor').name).toBe('participant');
    expect(listPoolNames(importXml(xml))).toEqual(['Sales', 'Bank']);
  });
});

describe('flow ends', () => {
  test('ends a message flow to a process at its pool', () => {
    const { findEntity } = importXml(
      wrapDefinitions(`<process id="p">${TASKS}</process><collaboration>
        <participant id="sales" processRef="p"/><participant id="bank"/>
        <messageFlow id="x" sourceRef="bank" targetRef="p"/></collaboration>`),
    );
    expect(findEntity('x').targetId).toBe(findEntity('sales').id);
  });

  test('keeps a sequence flow across a subprocess border', async () => {
    const { bundle, model } = importXml(
      wrapProcess(
        '<task id="a"/><subProcess><task id="b"/></subProcess><sequenceFlow id="x" sourceRef="a" targetRef="b"/>',
      ),
    );
    const { findElement } = await exportXml(bundle);
    expect(listModelDefects(model)).toEqual([]);
    expect(findElement('x').name).toBe('sequenceFlow');
    expect(findElement('x_di').name).toBe('bpmndi:BPMNEdge');
  });

  describe('an association with something that is not shown', () => {
    const XML = wrapDefinitions(
      `<message id="order"/><process>${TASKS}<association id="x" sourceRef="order" targetRef="a"/></process>`,
    );

    test('is exported again', async () => {
      const { findElement } = await exportXml(importXml(XML).bundle);
      expect(findElement('x').attributes).toMatchObject({
        sourceRef: 'order',
        targetRef: 'a',
      });
    });

    test('is removed with its other end', async () => {
      const { bundle, model, findEntity } = importXml(XML);
      const edit = editModel(model, draft =>
        removeObject(draft, findEntity('a').id),
      );
      const { xml, findElement } = await exportXml({
        ...bundle,
        models: [edit.model],
      });
      expect(findElement('x')).toBeUndefined();
      expect(await listDocumentDefects(xml)).toEqual([]);
    });
  });
});

test('keeps a reference into an imported file whose id also occurs in this one', async () => {
  const { bundle } = importXml(
    wrapDefinitions(
      `<import namespace="urn:other" location="other.bpmn" importType="urn:type"/>
      <process id="process"><callActivity id="a" calledElement="other:process"/></process>`,
      'xmlns:other="urn:other"',
    ),
  );
  const { findElement } = await exportXml(bundle);
  expect(findElement('a').attributes.calledElement).toBe('other:process');
});

test('does not give the name of its data store to an object whose label was cleared', async () => {
  const { bundle, findEntity } = importXml(
    wrapDefinitions(
      '<dataStore id="store" name="Archive"/><process id="process"><dataStoreReference id="a" dataStoreRef="store"/></process>',
    ),
  );
  findEntity('a').label = {};
  const { xml } = await exportXml(bundle);
  expect(importXml(xml).findEntity('a').label).toEqual({});
});
