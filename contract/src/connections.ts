import { endpoints } from './endpoint.ts';

export const connectionEndpoints = endpoints('connections', {});
