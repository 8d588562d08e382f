import type { Decision } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '@/shared/components';
import { DecisionButtons } from './DecisionButtons';

interface SelectionBarProps {
  count: number;
  selectAllLabel: string;
  isSelectingAll: boolean;
  onSelectAll: () => void;
  onClear: () => void;
  onDecide: (decision: Decision) => void;
}

export function SelectionBar({
  count,
  selectAllLabel,
  isSelectingAll,
  onSelectAll,
  onClear,
  onDecide,
}: SelectionBarProps): ReactElement {
  return (
    <View style={styles.fill}>
      <View style={styles.row}>
        <Text
          weight="bold"
          aria-live="polite"
          style={styles.count}
        >{`${count.toLocaleString('en-US')} selected`}</Text>
        <Button small variant="text" label={selectAllLabel} loading={isSelectingAll} onPress={onSelectAll} />
        <Button small variant="text" label="Clear" onPress={onClear} />
      </View>
      <DecisionButtons name="the selection" onDecide={onDecide} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  count: { flexGrow: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
