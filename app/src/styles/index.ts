export type { ColorName } from './themes';
export * from './sheetsBy';
export * from './tokens';
export * from './useTheme';
export { loadFonts } from './fontLoader';
export { glyphOf, type IconName } from './icons';
