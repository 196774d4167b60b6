import { AboutScreen } from '../screens/About/AboutScreen';
import { DiagramTypePickerScreen } from '../screens/DiagramTypePicker/DiagramTypePickerScreen';
import { ImportSummaryScreen } from '../screens/ImportSummary/ImportSummaryScreen';
import { LibraryScreen } from '../screens/Library/LibraryScreen';
import { ProjectScreen } from '../screens/Project/ProjectScreen';
import { RecentlyDeletedScreen } from '../screens/RecentlyDeleted/RecentlyDeletedScreen';
import { NewProjectLanguagesScreen } from '../screens/Settings/NewProjectLanguagesScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';

export const LIBRARY_ROUTES = [
  { name: 'Library', component: LibraryScreen },
  { name: 'Project', component: ProjectScreen },
  { name: 'DiagramTypePicker', component: DiagramTypePickerScreen },
  { name: 'ImportSummary', component: ImportSummaryScreen },
  { name: 'Settings', component: SettingsScreen },
  { name: 'NewProjectLanguages', component: NewProjectLanguagesScreen },
  { name: 'RecentlyDeleted', component: RecentlyDeletedScreen },
  { name: 'About', component: AboutScreen },
];
