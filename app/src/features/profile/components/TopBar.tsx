import type { ReactElement, ReactNode } from 'react';
import { Box, IconButton, Text, type IconButtonProps } from '@/shared/components';
import { goBack } from '@/shared/routes';
import { makeStyles, space } from '@/styles';

export const TOP_BAR_HEIGHT = 60;

interface TopBarProps {
  /** Given once the cover has scrolled away. Until then the buttons float over it. */
  title: string | null;
  buttons: Pick<IconButtonProps, 'icon' | 'label' | 'onPress'>[];
  /** Pinned under the bar. */
  children?: ReactNode;
}

export function TopBar({ title, buttons, children }: TopBarProps): ReactElement {
  const styles = useStyles();
  const look = title === null ? ({ color: 'onPicture', background: 'scrim', size: 22 } as const) : {};
  return (
    <Box style={[styles.overlay, title !== null && styles.solid]}>
      <Box style={styles.bar}>
        <IconButton {...look} icon="md:arrow-back" label="Back" onPress={goBack} />
        <Box style={styles.middle}>
          <Text variant="heading" color="brand" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        </Box>
        {buttons.map((button) => (
          <IconButton key={button.label} {...look} {...button} />
        ))}
      </Box>
      {children}
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  solid: { backgroundColor: colors.page, pointerEvents: 'auto' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    height: TOP_BAR_HEIGHT,
    paddingHorizontal: space.sm,
    pointerEvents: 'box-none',
  },
  middle: { flex: 1, pointerEvents: 'none' },
}));
