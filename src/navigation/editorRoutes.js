import { EditorScreen } from '../screens/Editor/EditorScreen';

export const EDITOR_ROUTES = [
  {
    name: 'Editor',
    component: EditorScreen,
    // The back swipe of iOS would take pans that start near the left edge.
    options: { gestureEnabled: false },
  },
];
