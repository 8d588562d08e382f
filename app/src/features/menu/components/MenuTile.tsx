import type { ReactElement } from 'react';
import { Badge, Icon, Tappable, Text, type IconName } from '@/shared/components';
import { makeStyles, radius, space } from '@/styles';

interface MenuTileProps {
  label: string;
  icon: IconName;
  unread: number;
  onPress: () => void;
}

export function MenuTile({ label, icon, unread, onPress }: MenuTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable label={unread > 0 ? `${label}, ${unread} unread` : label} onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={26} color="brand" />
      <Text weight="semibold">{label}</Text>
      <Badge count={unread} style={styles.badge} />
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
  badge: { position: 'absolute', top: space.md, right: space.md },
}));
