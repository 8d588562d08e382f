import type { ReactElement } from 'react';
import { Icon, Tappable, Text, type IconName } from '@/shared/components';
import { makeStyles, radius, space } from '@/styles';

interface MenuTileProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

export function MenuTile({ label, icon, onPress }: MenuTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable label={label} onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={26} color="brand" />
      <Text weight="semibold">{label}</Text>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
