export const growRoutes = [];

export const growAdminRoutes = [];
