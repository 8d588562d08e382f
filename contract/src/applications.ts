import { endpoints } from './endpoint.ts';

export const applicationEndpoints = endpoints('applications', {});
