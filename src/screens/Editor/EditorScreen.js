import { Header } from '../../components/common/Header';
import { PendingState } from '../../components/common/PendingState';
import { Screen } from '../../components/common/Screen';
import { useOpenDiagram } from '../../features/editor/useOpenDiagram';
import { PresentationEffects } from '../../features/presentation/PresentationEffects';
import { Workspace } from './components/Workspace';

export function EditorScreen({ navigation, route }) {
  const { diagramId, focusObjectId, relatedIds, isPresenting } = route.params;
  const { isOpen, error, retryOpening } = useOpenDiagram(diagramId);
  // A presentation shows no header while a linked diagram loads.
  const hasHeader = !isPresenting || Boolean(error);
  return (
    <>
      <PresentationEffects />
      {isOpen ? (
        <Workspace
          diagramId={diagramId}
          focusObjectId={focusObjectId}
          relatedIds={relatedIds}
        />
      ) : (
        <Screen
          header={hasHeader && <Header onBack={() => navigation.goBack()} />}
        >
          <PendingState error={error} onRetry={retryOpening} />
        </Screen>
      )}
    </>
  );
}
