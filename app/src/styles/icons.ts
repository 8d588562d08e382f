// The fonts and their names alone. The package's own components would add a font loader and a button to every start.
import ionicons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import material from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf';
import ioniconCodes from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import materialCodes from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json';

const MATERIAL_PREFIX = 'md:';

type IoniconName = keyof typeof ioniconCodes;
type MaterialName = keyof typeof materialCodes;

/** An Ionicon for content, or `md:` and a Material icon for headers and the tab bar. */
export type IconName = IoniconName | `md:${MaterialName}`;

export const ICON_FILES = { ionicons, material };

export function glyphOf(name: IconName): { fontFamily: keyof typeof ICON_FILES; character: string } {
  const isMaterial = name.startsWith(MATERIAL_PREFIX);
  const code = isMaterial
    ? materialCodes[name.slice(MATERIAL_PREFIX.length) as MaterialName]
    : ioniconCodes[name as IoniconName];
  return { fontFamily: isMaterial ? 'material' : 'ionicons', character: String.fromCodePoint(code) };
}
