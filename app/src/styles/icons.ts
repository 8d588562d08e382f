import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';

const MATERIAL_PREFIX = 'md:';

/** An Ionicon for content, or `md:` and a Material icon for headers and the tab bar. */
export type IconName = keyof typeof Ionicons.glyphMap | `md:${keyof typeof MaterialIcons.glyphMap}`;

export const ICON_FILES = { ...Ionicons.font, ...MaterialIcons.font };

export function glyphOf(name: IconName): { fontFamily: string; character: string } {
  const set = name.startsWith(MATERIAL_PREFIX) ? MaterialIcons : Ionicons;
  const codes: Record<string, number | string> = set.glyphMap;
  return {
    fontFamily: set.getFontFamily(),
    character: String.fromCodePoint(Number(codes[name.replace(MATERIAL_PREFIX, '')])),
  };
}
