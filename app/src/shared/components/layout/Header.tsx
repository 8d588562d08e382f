import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { size, space, typography, type TextVariant } from '@/styles';
import { goBack } from '../../routes';
import { IconButton } from '../basics/IconButton';
import { Text } from '../basics/Text';

const LARGEST_SCALE = 1.3;
/** The width of an average bold letter, in ems. */
const LETTER = 0.58;

export interface HeaderProps {
  title: string;
  /** Shown in place of the title, such as a search field. It takes all the room that the sides leave. */
  center?: ReactNode;
  back?: boolean;
  left?: ReactNode;
  /** Icon buttons at the right. */
  actions?: ReactNode;
}

export function Header({ title, center, back = true, left, actions }: HeaderProps): ReactElement {
  const [widths, setWidths] = useState({ left: 0, right: 0 });
  const measure = (side: keyof typeof widths) => (event: LayoutChangeEvent) => {
    const { width } = event.nativeEvent.layout;
    setWidths((known) => ({ ...known, [side]: width }));
  };
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, size.column) - 2 * space.xs;
  const widthAs = (variant: TextVariant): number =>
    title.length * LETTER * typography[variant].fontSize * Math.min(fontScale, LARGEST_SCALE) + 2 * space.xs;
  // A title that would crowd the buttons, such as a person's name, is set smaller.
  const variant =
    widthAs('title') <= room - Math.max(size.target, widths.left) - Math.max(size.target, widths.right)
      ? 'title'
      : 'heading';
  // Equal sides keep the title in the middle of the screen, as far as that leaves it room.
  const widestSide = Math.max(0, (room - widthAs(variant)) / 2);
  const minWidth = center ? 0 : Math.min(widestSide, Math.max(size.target, widths.left, widths.right));

  return (
    <View style={styles.bar}>
      <View style={[styles.side, { minWidth }]}>
        <View style={styles.side} onLayout={measure('left')}>
          {back && <IconButton icon="md:arrow-back" label="Back" size={26} onPress={goBack} />}
          {left}
        </View>
      </View>
      <View style={styles.middle}>
        {center ?? (
          <Text
            role={title ? 'heading' : undefined}
            variant={variant}
            color="brand"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.title}
            maxFontSizeMultiplier={LARGEST_SCALE}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={[styles.side, styles.end, { minWidth }]}>
        <View style={styles.side} onLayout={measure('right')}>
          {actions}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 60, paddingHorizontal: space.xs },
  side: { flexDirection: 'row', alignItems: 'center' },
  end: { justifyContent: 'flex-end' },
  middle: { flex: 1 },
  title: { paddingHorizontal: space.xs },
});
