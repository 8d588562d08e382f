import { endpoints } from './endpoint.ts';

export const jobEndpoints = endpoints('jobs', {});
