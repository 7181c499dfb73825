export const coverRoutes = [];
