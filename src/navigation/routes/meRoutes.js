export const meRoutes = [];
