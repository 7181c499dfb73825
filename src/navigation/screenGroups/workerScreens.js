export const workerScreens = [];
