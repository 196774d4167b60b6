import {
  buildDrawing,
  importXml,
  wrapDefinitions,
  wrapProcess,
} from './bpmnFiles';

describe('summary', () => {
  test.each([
    ['duplicateId', 'task', '<task id="a" name="X"/>'],
    [
      'missingEnd',
      'sequenceFlow',
      '<sequenceFlow name="X" sourceRef="a" targetRef="absent"/>',
    ],
    [
      'invalidEnd',
      'sequenceFlow',
      '<textAnnotation id="b"/><sequenceFlow name="X" sourceRef="a" targetRef="b"/>',
    ],
    [
      'missingHost',
      'boundaryEvent',
      '<boundaryEvent name="X" attachedToRef="absent"/>',
    ],
    [
      'danglingReference',
      'sendTask',
      '<sendTask name="X" messageRef="absent"/>',
    ],
    ['unsupported', 'choreographyTask', '<choreographyTask name="X"/>'],
    ['invalidAttribute', 'task', '<task X="1"/>'],
    [
      'subprocessLane',
      'lane',
      '<subProcess><laneSet><lane name="X"/></laneSet></subProcess>',
    ],
    [
      'undecodableText',
      'task',
      '<task name="X"><documentation>\ufffd</documentation></task>',
    ],
  ])('reports %s', (reason, elementType, content) => {
    expect(importXml(wrapProcess(`<task id="a"/>${content}`)).skipped).toEqual([
      { name: 'X', elementType, reasonKey: `exchange.skipped.${reason}` },
    ]);
  });

  test('reports each kind of extension element in the drawing once', () => {
    const drawing = buildDrawing('process', {
      a: [0, 0],
      b: [100, 0],
    }).replaceAll(
      '<c:Bounds',
      '<extension xmlns="http://www.omg.org/spec/DD/20100524/DI"><style xmlns="urn:vendor"/></extension><c:Bounds',
    );
    const { skipped } = importXml(
      wrapDefinitions(
        `<process id="process"><task id="a"/><task id="b"/></process>${drawing}`,
      ),
    );
    expect(skipped).toEqual([
      {
        name: '',
        elementType: 'style',
        reasonKey: 'exchange.skipped.unsupported',
      },
    ]);
  });

  test('reports a drawn element that is only preserved', () => {
    const { skipped } = importXml(
      wrapDefinitions(`<message id="order" name="X"/><process id="process"><task id="a"/></process>
        ${buildDrawing('process', { a: [0, 0], order: [100, 0] })}`),
    );
    expect(skipped).toEqual([
      {
        name: 'X',
        elementType: 'message',
        reasonKey: 'exchange.skipped.notShown',
      },
    ]);
  });

  test('reports an attribute value that BPMN does not allow', () => {
    expect(
      importXml(wrapProcess('<task startQuantity="many"/>')).skipped,
    ).toEqual([
      {
        name: 'startQuantity',
        elementType: 'task',
        reasonKey: 'exchange.skipped.invalidAttributeValue',
      },
    ]);
  });
});

describe('refusals', () => {
  test.each([
    [
      'unknownFormat',
      '<definitions xmlns="https://www.omg.org/spec/DMN/20191111/MODEL/"/>',
    ],
    [
      'onlyChoreography',
      wrapDefinitions('<process/><choreography><participant/></choreography>'),
    ],
    [
      'onlyConversation',
      wrapDefinitions(
        '<collaboration><participant/><conversation/></collaboration>',
      ),
    ],
    ['noProcess', wrapDefinitions('<message/>')],
  ])('refuses with %s', (errorName, xml) => {
    expect(() => importXml(xml)).toThrow(
      expect.objectContaining({ messageKey: `exchange.errors.${errorName}` }),
    );
  });
});
