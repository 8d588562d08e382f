import { endpoints } from './endpoint.ts';

export const discoveryEndpoints = endpoints('discovery', {});
