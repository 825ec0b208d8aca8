export const adminHomeRoutes = [];
