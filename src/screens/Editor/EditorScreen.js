import { Header } from '../../components/common/Header';
import { PendingState } from '../../components/common/PendingState';
import { Screen } from '../../components/common/Screen';
import { useOpenDiagram } from '../../features/editor/useOpenDiagram';
import { Workspace } from './components/Workspace';

export function EditorScreen({ navigation, route }) {
  const { diagramId, focusObjectId } = route.params;
  const { isOpen, error, retryOpening } = useOpenDiagram(diagramId);
  return isOpen ? (
    <Workspace diagramId={diagramId} focusObjectId={focusObjectId} />
  ) : (
    <Screen header={<Header onBack={() => navigation.goBack()} />}>
      <PendingState error={error} onRetry={retryOpening} />
    </Screen>
  );
}
