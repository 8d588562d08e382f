export const APPLICATION_STATUSES = ['submitted', 'shortlisted', 'hired', 'rejected', 'withdrawn'] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];
