import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, space } from '@/styles';
import { useIsOnline } from '../../services';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';

export function OfflineBanner(): ReactElement | null {
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="page" />
      <Text variant="small" weight="semibold" color="page">
        Offline
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    backgroundColor: colors.secondary,
  },
}));
