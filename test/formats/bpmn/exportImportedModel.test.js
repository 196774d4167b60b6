import { copyBundle } from '../../../src/diagram/model/copy';
import {
  addEdge,
  addObject,
  removeEdge,
  removeObject,
  updateEdge,
  updateElement,
  updateObject,
} from '../../../src/diagram/model/draft';
import { editModel } from '../../../src/diagram/model/patches';
import { listChildren, listEdges } from '../../../src/diagram/model/queries';
import {
  findChild,
  findChildren,
  getTextContent,
} from '../../../src/formats/xml/xmlTree';
import { exportXml, importXml, readFixture, wrapProcess } from './bpmnFiles';
import { listDocumentDefects } from './listDocumentDefects';

const { bundle, findEntity } = importXml(readFixture('executable'));
const getId = elementId => findEntity(elementId).id;
const listIds = elements => elements.map(element => element.attributes.id);

function exportEdited(operation) {
  const [model, ...otherModels] = bundle.models;
  return exportXml({
    ...bundle,
    models: [editModel(model, operation).model, ...otherModels],
  });
}

function exportWithBuiltIn(elementId, changes) {
  const { id, builtIn } = findEntity(elementId);
  return exportEdited(draft =>
    updateElement(draft, id, { builtIn: { ...builtIn, ...changes } }),
  );
}

describe('after a label is edited', () => {
  const exportRenamed = () =>
    exportEdited(draft =>
      updateObject(draft, getId('review'), { label: { en: 'Inspect' } }),
    );

  test('is valid', async () => {
    expect(await listDocumentDefects((await exportRenamed()).xml)).toEqual([]);
  });

  test.each([
    ['review', { name: 'Inspect', 'engine:assignee': 'clerk' }],
    ['refund', { isExecutable: 'true', 'engine:historyDays': '30' }],
    ['requestedDefinition', { messageRef: 'requestMessage' }],
    ['declinedError', { errorCode: '402' }],
    ['approved', { default: 'toUndo' }],
    ['callPayout', { calledElement: 'payout' }],
    ['claim', { dataObjectRef: 'claimData' }],
    ['noteLink', { sourceRef: 'toSettle' }],
  ])('writes %s with %j', async (id, attributes) => {
    expect((await exportRenamed()).findElement(id).attributes).toMatchObject(
      attributes,
    );
  });

  test.each([
    '<engine:form id="reviewForm"><engine:field id="amount">Amount</engine:field></engine:form>',
    '<timeDuration xsi:type="tFormalExpression">P2D</timeDuration>',
    'language="juel">${amount &lt; 500}</conditionExpression>',
    '<script>total &lt; limit</script>',
    '<documentation>Compare with the order.</documentation>',
    '<targetRef>reviewInput</targetRef>',
  ])('keeps %s', async fragment => {
    expect((await exportRenamed()).xml).toContain(fragment);
  });
});

describe('after other edits', () => {
  test('leaves the model unchanged', async () => {
    const json = JSON.stringify(bundle);
    await exportXml(bundle);
    expect(JSON.stringify(bundle)).toBe(json);
  });

  test('drops the script of a task that is no longer a script task', async () => {
    const { findElement } = await exportWithBuiltIn('calculate', {
      taskType: 'manual',
    });
    expect(findElement('calculate').name).toBe('manualTask');
    expect(findChild(findElement('calculate'), 'script')).toBeUndefined();
  });

  test('replaces the definition of an event whose type changed', async () => {
    const { findElement, xml } = await exportWithBuiltIn('overdue', {
      eventDefinition: 'signal',
    });
    expect(
      findChildren(findElement('overdue'), 'signalEventDefinition'),
    ).toHaveLength(1);
    expect(xml).not.toContain('P2D');
  });

  test('keeps the collection of a multi-instance that becomes parallel', async () => {
    const { findElement } = await exportWithBuiltIn('settle', {
      loopType: 'parallel',
    });
    expect(
      findChild(findElement('settle'), 'multiInstanceLoopCharacteristics')
        .attributes,
    ).toEqual({ isSequential: 'false', 'engine:collection': 'items' });
  });

  test('drops the condition of a flow that becomes the default', async () => {
    expect(
      (await exportWithBuiltIn('toSettle', { flowType: 'default' })).xml,
    ).not.toContain('conditionExpression');
  });

  test('removes references to a deleted activity', async () => {
    const deletedIds = [getId('review'), getId('overdue')];
    const { xml } = await exportEdited(draft => {
      listEdges(draft)
        .filter(
          edge =>
            deletedIds.includes(edge.sourceId) ||
            deletedIds.includes(edge.targetId),
        )
        .forEach(edge => removeEdge(draft, edge.id));
      deletedIds.forEach(id => removeObject(draft, id));
    });
    expect(xml).not.toContain('review');
  });

  test('connects a duplicated data association to the parameter of the duplicated task', async () => {
    const { findElement } = await exportEdited(draft => {
      addObject(draft, { ...findEntity('review'), id: 'copy' });
      addEdge(draft, {
        ...findEntity('readReceipt'),
        id: 'edgeCopy',
        targetId: 'copy',
      });
    });
    const association = findChild(
      findElement('review_2'),
      'dataInputAssociation',
    );
    expect(getTextContent(findChild(association, 'targetRef'))).toBe(
      'reviewInput_2',
    );
  });

  test('turns a reversed output association into an input association', async () => {
    const { findElement } = await exportEdited(draft =>
      updateEdge(draft, getId('writeClaim'), {
        sourceId: getId('claim'),
        targetId: getId('review'),
      }),
    );
    expect(findElement('writeClaim').name).toBe('dataInputAssociation');
  });

  test('gives the imported process to a pool that is added around it', async () => {
    const { findElement } = await exportEdited(draft => {
      listChildren(draft, null).forEach(({ id }) =>
        updateObject(draft, id, { parentId: 'pool' }),
      );
      addObject(draft, { id: 'pool', objectType: 'bpmnPool' });
    });
    expect(findElement('Participant_pool').attributes.processRef).toBe(
      'refund',
    );
  });

  test('updates the declared direction of a gateway that now also merges', async () => {
    const { findElement } = await exportEdited(draft =>
      addEdge(draft, {
        edgeType: 'sequence',
        sourceId: getId('settle'),
        targetId: getId('approved'),
      }),
    );
    expect(findElement('approved').attributes.gatewayDirection).toBe('Mixed');
  });

  test('ignores sourceData that would inject markup', async () => {
    const element = {
      name: 'task',
      attributes: { 'a="1"><injected': '' },
      children: [],
    };
    const { xml } = await exportEdited(draft =>
      updateObject(draft, getId('review'), { sourceData: { element } }),
    );
    expect(xml).not.toContain('injected');
  });
});

describe('several diagrams', () => {
  const exportTogether = (...bundles) =>
    exportXml({ ...bundle, models: bundles.flatMap(({ models }) => models) });

  test('exports one diagram with the processes that it calls', async () => {
    const { root } = await exportXml(bundle, {
      diagramId: bundle.models[0].diagram.id,
    });
    expect(listIds(findChildren(root, 'process'))).toEqual([
      'refund',
      'payout',
    ]);
  });

  test('exports a called diagram with only the root elements that it uses', async () => {
    const { root } = await exportXml(bundle, {
      diagramId: bundle.models[1].diagram.id,
    });
    expect(
      listIds(
        ['process', 'error', 'message'].flatMap(name =>
          findChildren(root, name),
        ),
      ),
    ).toEqual(['payout', 'declinedError']);
  });

  test('writes a message that two copies share once', async () => {
    const { root } = await exportTogether(bundle, copyBundle(bundle));
    expect(listIds(findChildren(root, 'message'))).toEqual(['requestMessage']);
  });

  test('lets a copied call activity call the copied process', async () => {
    const { findElement } = await exportTogether(bundle, copyBundle(bundle));
    expect(findElement('callPayout_2').attributes.calledElement).toBe(
      'payout_2',
    );
  });

  test('keeps apart different messages with the same id', async () => {
    const other = importXml(
      readFixture('executable').replace('"Refund request"', '"Complaint"'),
    ).bundle;
    const { findElement } = await exportTogether(bundle, other);
    const { messageRef } = findElement('requestedDefinition_2').attributes;
    expect(findElement(messageRef).attributes.name).toBe('Complaint');
  });

  test('keeps apart different namespaces with the same prefix', async () => {
    const other = importXml(
      wrapProcess('<task id="a" engine:b="c"/>', 'xmlns:engine="urn:other"'),
    ).bundle;
    const { findElement } = await exportTogether(bundle, other);
    expect(
      ['review', 'a'].map(id => findElement(id).namespaces.engine),
    ).toEqual(['urn:example:engine', 'urn:other']);
  });
});

describe('unusual input', () => {
  const convertProcess = (content, attributes) =>
    exportXml(importXml(wrapProcess(content, attributes)).bundle);

  test('replaces ids that XML does not allow', async () => {
    const { findElement } = await convertProcess(
      '<task id="1"/><task id="{a b}"/><sequenceFlow id="flow" sourceRef="1" targetRef="{a b}"/>',
    );
    expect(findElement('flow').attributes).toMatchObject({
      sourceRef: '_1',
      targetRef: '_a_b_',
    });
  });

  test('keeps the namespace that an extension declares on itself', async () => {
    const { findElement } = await convertProcess(
      '<task id="a"><extensionElements><b xmlns="urn:b"><c xmlns=""/></b></extensionElements></task>',
    );
    const extension = findChild(findElement('a'), 'extensionElements')
      .children[1];
    expect([extension.namespace, extension.children[0].namespace]).toEqual([
      'urn:b',
      '',
    ]);
  });

  test('keeps a call to a process in another file', async () => {
    const { findElement } = await convertProcess(
      '<callActivity id="a" calledElement="billing"/>',
    );
    expect(findElement('a').attributes.calledElement).toBe('billing');
  });

  test('keeps a reference to an XML Schema type', async () => {
    const { findElement } = await convertProcess(
      '<task/><dataObject id="a" itemSubjectRef="xsd:string"/>',
      'xmlns:xsd="http://www.w3.org/2001/XMLSchema"',
    );
    expect(findElement('a').attributes.itemSubjectRef).toBe('xsd:string');
  });
});
