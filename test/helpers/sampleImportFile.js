/** A process of three objects and two flows, and one more flow whose target is missing. */
export const SAMPLE_IMPORT_FILE = {
  name: 'Claims.bpmn',
  content: `<definitions xmlns="http://www.omg.org/spec/BPMN/20100524/MODEL" targetNamespace="urn:claims">
  <process id="process" name="Claim handling">
    <startEvent id="start" name="Claim received"/>
    <task id="assess" name="Assess claim"/>
    <endEvent id="end" name="Claim settled"/>
    <sequenceFlow id="first" sourceRef="start" targetRef="assess"/>
    <sequenceFlow id="second" sourceRef="assess" targetRef="end"/>
    <sequenceFlow id="dangling" name="Escalate" sourceRef="assess" targetRef="missing"/>
  </process>
</definitions>`,
};
