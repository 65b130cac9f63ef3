export const paymentJobs = [];
