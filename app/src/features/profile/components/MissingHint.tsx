import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow, Text } from '@/shared/components';
import { makeStyles, radius, space } from '@/styles';
import type { Step } from '../services/completeness';

export function MissingHint({
  steps,
  onOpen,
}: {
  steps: Step[];
  onOpen: (step: Step) => void;
}): ReactElement | null {
  const styles = useStyles();
  const missing = steps.filter((step) => !step.isDone);
  if (missing.length === 0) return null;
  const done = steps.length - missing.length;
  return (
    <View style={styles.card}>
      <View style={styles.head}>
        <Text variant="small" weight="bold" style={styles.title}>
          Finish your profile
        </Text>
        <Text variant="detail" color="secondary">{`${done} of ${steps.length} done`}</Text>
      </View>
      <View aria-hidden style={styles.meter}>
        {steps.map((step, index) => (
          <View key={step.label} style={[styles.notch, index < done && styles.filled]} />
        ))}
      </View>
      <ChipRow scroll style={styles.chips}>
        {missing.map((step) => (
          <Chip key={step.label} icon="add" label={step.label} onPress={() => onOpen(step)} />
        ))}
      </ChipRow>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: 8,
    marginHorizontal: space.sm,
    marginBottom: space.sm,
    paddingTop: 12,
    paddingBottom: 8,
    borderRadius: radius.card,
    backgroundColor: colors.brandSoft,
  },
  head: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.md },
  title: { flex: 1 },
  meter: { flexDirection: 'row', gap: 3, paddingHorizontal: space.md },
  notch: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.page },
  filled: { backgroundColor: colors.brand },
  chips: { paddingHorizontal: space.md },
}));
