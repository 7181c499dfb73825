export const clockEventRoutes = [];
