import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius } from '@/styles';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { height: 4, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.field },
  done: { flex: 1, backgroundColor: colors.brand },
}));
