import { AboutScreen } from '../screens/About/AboutScreen';
import { AttributesScreen } from '../screens/Attributes/AttributesScreen';
import { FillInScreen } from '../screens/Attributes/FillInScreen';
import { DiagramTypePickerScreen } from '../screens/DiagramTypePicker/DiagramTypePickerScreen';
import { EditorScreen } from '../screens/Editor/EditorScreen';
import { ExportScreen } from '../screens/Export/ExportScreen';
import { ImportSummaryScreen } from '../screens/ImportSummary/ImportSummaryScreen';
import { LanguagesScreen } from '../screens/Languages/LanguagesScreen';
import { TranslateScreen } from '../screens/Languages/TranslateScreen';
import { LibraryScreen } from '../screens/Library/LibraryScreen';
import { ProjectScreen } from '../screens/Project/ProjectScreen';
import { RecentlyDeletedScreen } from '../screens/RecentlyDeleted/RecentlyDeletedScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { NewProjectLanguagesScreen } from '../screens/Settings/NewProjectLanguagesScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { WizardScreen } from '../screens/Wizard/WizardScreen';

/** The first route is the initial screen. */
export const ROUTES = [
  { name: 'Library', component: LibraryScreen },
  { name: 'Project', component: ProjectScreen },
  { name: 'DiagramTypePicker', component: DiagramTypePickerScreen },
  { name: 'ImportSummary', component: ImportSummaryScreen },
  { name: 'Settings', component: SettingsScreen },
  { name: 'NewProjectLanguages', component: NewProjectLanguagesScreen },
  { name: 'RecentlyDeleted', component: RecentlyDeletedScreen },
  { name: 'About', component: AboutScreen },
  {
    name: 'Editor',
    component: EditorScreen,
    // The back swipe of iOS would take pans that start near the left edge.
    options: { gestureEnabled: false },
  },
  { name: 'Wizard', component: WizardScreen },
  { name: 'Attributes', component: AttributesScreen },
  { name: 'FillIn', component: FillInScreen },
  { name: 'Search', component: SearchScreen },
  { name: 'Languages', component: LanguagesScreen },
  { name: 'Translate', component: TranslateScreen },
  { name: 'Export', component: ExportScreen },
];
