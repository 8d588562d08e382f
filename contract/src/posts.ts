import { endpoints } from './endpoint.ts';

export const postEndpoints = endpoints('posts', {});
