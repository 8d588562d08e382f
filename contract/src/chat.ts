import { endpoints } from './endpoint.ts';

export const chatEndpoints = endpoints('chat', {});
