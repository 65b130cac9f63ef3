export const inspectionRoutes = [];
