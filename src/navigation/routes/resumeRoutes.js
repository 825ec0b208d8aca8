export const resumeRoutes = [];
