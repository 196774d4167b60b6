import { LanguagesScreen } from '../screens/Languages/LanguagesScreen';
import { TranslateScreen } from '../screens/Languages/TranslateScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';

export const CONTENT_ROUTES = [
  { name: 'Search', component: SearchScreen },
  { name: 'Languages', component: LanguagesScreen },
  { name: 'Translate', component: TranslateScreen },
];
