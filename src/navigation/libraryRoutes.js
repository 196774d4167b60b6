import { LibraryScreen } from '../screens/Library/LibraryScreen';

export const LIBRARY_ROUTES = [{ name: 'Library', component: LibraryScreen }];
