export const incidentRoutes = [];
