export * from './navigation';
export type * from './params';
export * from './paths';
export * from './lazyScreens';
export * from './useLeave';
