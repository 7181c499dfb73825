export const shiftSeriesRoutes = [];
