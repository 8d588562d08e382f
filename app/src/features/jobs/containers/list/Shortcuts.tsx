import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { space } from '@/styles';

export function Shortcuts(): ReactElement {
  return (
    <View style={styles.row}>
      <Button small grow variant="outline" label="My jobs" onPress={() => openScreen('MyJobs')} />
      <Button
        small
        grow
        variant="outline"
        label="Saved"
        accessibilityLabel="Saved jobs and searches"
        onPress={() => openScreen('SavedJobs')}
      />
      <Button small grow icon="add" label="Post job" onPress={() => openScreen('JobForm')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs, paddingHorizontal: space.sm },
});
