import type { Profile } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable, Text } from '@/shared/components';
import { formatCount, plural } from '@/shared/services';
import { size, space } from '@/styles';

interface CountProps {
  count: number | undefined;
  noun: string;
  onPress?: () => void;
}

function Count({ count, noun, onPress }: CountProps): ReactElement {
  const label = count === undefined ? undefined : plural(count, noun.toLowerCase());
  const face = (
    <>
      <Text variant="heading">{count === undefined ? '–' : formatCount(count)}</Text>
      <Text variant="detail" color="secondary">
        {count === 1 ? noun : `${noun}s`}
      </Text>
    </>
  );
  return onPress ? (
    <Tappable label={label} onPress={onPress} style={styles.count}>
      {face}
    </Tappable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.count}>
      {face}
    </View>
  );
}

interface CountsProps {
  counts: Profile['counts'] | undefined;
  onOpenConnections?: () => void;
}

export function Counts({ counts, onOpenConnections }: CountsProps): ReactElement {
  return (
    <View style={styles.row}>
      <Count count={counts?.works} noun="Work" />
      <Count count={counts?.likes} noun="Like" />
      <Count count={counts?.connections} noun="Connection" onPress={onOpenConnections} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  count: {
    flexGrow: 1,
    // Large text widens a count past this, and then it wraps instead of running into the next.
    minWidth: '33%',
    paddingHorizontal: space.xs,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
