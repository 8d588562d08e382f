import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/styles';
import type { FormDraft } from '../../services';
import { Button } from '../basics/Button';
import { Text } from '../basics/Text';
import { confirm } from '../overlays/dialogs';

/** Says that a form opened with what was typed earlier, and offers to start again. */
export function DraftNotice({ draft }: { draft: FormDraft }): ReactElement | null {
  if (!draft.wasRestored) return null;

  async function discard(): Promise<void> {
    const isSure = await confirm({
      title: 'Discard this draft?',
      message: "This can't be undone.",
      confirmLabel: 'Discard',
      destructive: true,
    });
    if (isSure) draft.clear();
  }

  return (
    <View style={styles.notice}>
      <Text variant="small" color="secondary">
        Your draft was kept.
      </Text>
      <Button small variant="text" label="Discard draft" onPress={discard} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -space.sm,
  },
});
