import { endpoints } from './endpoint.ts';

export const groupEndpoints = endpoints('groups', {});
