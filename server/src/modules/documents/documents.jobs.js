export const documentJobs = [];
