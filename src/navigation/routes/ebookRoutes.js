export const ebookRoutes = [];

export const ebookAdminRoutes = [];
