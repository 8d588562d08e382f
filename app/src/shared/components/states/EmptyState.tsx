import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from '@/styles';
import { ApiError, checkConnection, messageOf } from '../../services';
import { Button } from '../basics/Button';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The next step. */
  action?: { label: string; onPress: () => unknown };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={34} color="brand" />
      </View>
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text variant="small" color="secondary" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactElement {
  const isMissing = error instanceof ApiError && error.code === 'not_found';
  return (
    <EmptyState
      icon={isMissing ? 'eye-off-outline' : 'alert-circle-outline'}
      title={isMissing ? "This isn't available" : "Couldn't load this"}
      message={messageOf(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

export function OfflineState(): ReactElement {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="No connection"
      message="This will load as soon as you're back online."
      action={{ label: 'Retry', onPress: checkConnection }}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  state: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: 380,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
  },
  disc: {
    marginBottom: space.xs,
    padding: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.brandSoft,
  },
  action: { marginTop: space.sm },
}));
