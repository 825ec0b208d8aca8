export const recruiterRoutes = [];

export const recruiterAdminRoutes = [];
