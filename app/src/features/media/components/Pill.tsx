import type { ReactElement } from 'react';
import { type StyleProp, type ViewStyle } from 'react-native';
import { Box, Icon, Text, type IconName } from '@/shared/components';
import { makeStyles, radius, space } from '@/styles';

interface PillProps {
  text: string;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A small fact laid over a picture. */
export function Pill({ text, icon, style }: PillProps): ReactElement {
  const styles = useStyles();
  return (
    <Box aria-hidden style={[styles.pill, style]}>
      {icon && <Icon name={icon} size={12} color="onPicture" />}
      <Text variant="detail" weight="semibold" color="onPicture" maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: space.sm,
    paddingVertical: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
}));
