import type { Decision } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Text } from '@/shared/components';
import { formatWhole } from '@/shared/services';
import { space } from '@/styles';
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
        <IconButton icon="md:close" label="Clear the selection" onPress={onClear} style={styles.clear} />
        <Text weight="bold" aria-live="polite" style={styles.count}>{`${formatWhole(count)} selected`}</Text>
        <Button small variant="text" label={selectAllLabel} loading={isSelectingAll} onPress={onSelectAll} />
      </View>
      <DecisionButtons name="the selection" onDecide={onDecide} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  clear: { marginLeft: -space.sm },
  count: { flexGrow: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
