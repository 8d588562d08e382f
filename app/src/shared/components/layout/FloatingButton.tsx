import type { ReactElement } from 'react';
import { makeStyles, radius, size, space } from '@/styles';
import { Icon, type IconName } from '../basics/Icon';
import { Tappable } from '../basics/Tappable';
import { Text } from '../basics/Text';
import { useBottomClearance } from './clearance';

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Shows the label beside the icon. */
  extended?: boolean;
}

/** Put it after the list, and give the list `underFloatingButton`. */
export function FloatingButton({
  label,
  onPress,
  icon = 'md:add',
  extended,
}: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  const bottom = useBottomClearance() + space.md;
  return (
    <Tappable label={label} onPress={onPress} style={[styles.button, { bottom }]}>
      <Icon name={icon} size={26} color="onBrand" />
      {extended && (
        <Text weight="semibold" color="onBrand" style={styles.label}>
          {label}
        </Text>
      )}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, shadow }) => ({
  button: {
    position: 'absolute',
    right: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.floatingButton,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
    boxShadow: shadow,
  },
  label: { marginHorizontal: space.xs },
}));
