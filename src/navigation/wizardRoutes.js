import { WizardScreen } from '../screens/Wizard/WizardScreen';

export const WIZARD_ROUTES = [{ name: 'Wizard', component: WizardScreen }];
