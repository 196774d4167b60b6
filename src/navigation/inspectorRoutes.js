import { AttributesScreen } from '../screens/Attributes/AttributesScreen';
import { FillInScreen } from '../screens/Attributes/FillInScreen';

export const INSPECTOR_ROUTES = [
  { name: 'Attributes', component: AttributesScreen },
  { name: 'FillIn', component: FillInScreen },
];
