export const deviceRoutes = [];
