export const WIZARD_ROUTES = [];
