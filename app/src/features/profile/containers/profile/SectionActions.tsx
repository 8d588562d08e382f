import { SECTION_LIMITS, type ProfileSection } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/shared/components';
import { space } from '@/styles';
import { SECTIONS } from '../../services/wording';
import { addTo, editSection } from '../edit/destinations';

const LOOK = { small: true, variant: 'text' } as const;

/** Above the items of your own tab. */
export function SectionActions({ section, count }: { section: ProfileSection; count: number }): ReactElement {
  const { label, noun } = SECTIONS[section];
  return (
    <View style={styles.row}>
      {count < SECTION_LIMITS[section] && (
        <Button {...LOOK} icon="add" label={`Add ${noun}`} onPress={() => addTo(section)} />
      )}
      <Button {...LOOK} label={`Edit ${label.toLowerCase()}`} onPress={() => editSection(section)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: space.xs,
  },
});
