export const togetherRoutes = [];

export const togetherAdminRoutes = [];
