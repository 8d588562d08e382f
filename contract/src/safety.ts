import { endpoints } from './endpoint.ts';

export const safetyEndpoints = endpoints('safety', {});
