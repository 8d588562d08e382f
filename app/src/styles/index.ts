export type { ColorName, Theme } from './themes';
export * from './tokens';
export * from './useTheme';
