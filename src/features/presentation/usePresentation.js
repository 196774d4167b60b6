// Presentation mode is the `isPresenting` parameter of the Editor routes, so it ends with them.
import {
  CommonActions,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';

function useHasDiagramAt(route, stackOffset) {
  return useNavigationState(({ routes }) => {
    const index = routes.findIndex(({ key }) => key === route.key);
    return routes[index + stackOffset]?.name === route.name;
  });
}

/**
 * Returns { isPresenting, hasPreviousDiagram, hasNextDiagram, startPresenting, stopPresenting }.
 * Diagrams that were opened through links share the mode.
 */
export function usePresentation({ selectElement }) {
  const navigation = useNavigation();
  const route = useRoute();
  const hasPreviousDiagram = useHasDiagramAt(route, -1);
  const hasNextDiagram = useHasDiagramAt(route, 1);

  function setPresenting(isPresenting) {
    navigation
      .getState()
      .routes.filter(({ name }) => name === route.name)
      .forEach(({ key }) =>
        navigation.dispatch({
          ...CommonActions.setParams({ isPresenting }),
          source: key,
        }),
      );
  }

  return {
    isPresenting: Boolean(route.params.isPresenting),
    hasPreviousDiagram,
    hasNextDiagram,
    startPresenting() {
      selectElement(null);
      setPresenting(true);
    },
    stopPresenting: () => setPresenting(false),
  };
}
