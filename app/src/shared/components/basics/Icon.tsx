import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme, type ColorName } from '@/styles';

type IoniconName = keyof typeof Ionicons.glyphMap;
type MaterialName = keyof typeof MaterialIcons.glyphMap;

const MATERIAL_PREFIX = 'md:';

/** An Ionicon for content, or `md:` and a Material icon for headers and the tab bar. */
export type IconName = IoniconName | `md:${MaterialName}`;

export const ICON_FONTS = { ...Ionicons.font, ...MaterialIcons.font };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** Hidden from screen readers: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'text', style }: IconProps): ReactElement {
  const look = { size, color: useTheme().colors[color] };
  return (
    <View aria-hidden style={[styles.box, { width: size, height: size }, style]}>
      {name.startsWith(MATERIAL_PREFIX) ? (
        <MaterialIcons name={name.slice(MATERIAL_PREFIX.length) as MaterialName} {...look} />
      ) : (
        <Ionicons name={name as IoniconName} {...look} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
