export const deletionRoutes = [];
