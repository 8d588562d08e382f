import { endpoints } from './endpoint.ts';

export const searchEndpoints = endpoints('search', {});
