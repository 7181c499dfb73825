export const alertRoutes = [];
