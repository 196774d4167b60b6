export const INSPECTOR_ROUTES = [];
