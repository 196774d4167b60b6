import { useSelector } from 'react-redux';
import { Header } from '../../components/common/Header';
import { PendingState } from '../../components/common/PendingState';
import { Screen } from '../../components/common/Screen';
import { getNotation } from '../../diagram/notations/registry';
import { selectModel } from '../../features/editor/editorSelectors';
import { useOpenDiagram } from '../../features/editor/useOpenDiagram';
import { OutlineWizard } from './components/OutlineWizard';
import { StepWizard } from './components/StepWizard';

export function WizardScreen({ navigation, route }) {
  const { diagramId } = route.params;
  const { isOpen, error, retryOpening } = useOpenDiagram(diagramId);
  const diagramType = useSelector(
    state => selectModel(state, diagramId)?.diagram.type,
  );
  if (!isOpen) {
    return (
      <Screen header={<Header onClose={() => navigation.goBack()} />}>
        <PendingState error={error} onRetry={retryOpening} />
      </Screen>
    );
  }
  const Wizard = getNotation(diagramType).isTree ? OutlineWizard : StepWizard;
  return <Wizard parameters={route.params} />;
}
