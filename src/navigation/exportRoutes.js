export const EXPORT_ROUTES = [];
