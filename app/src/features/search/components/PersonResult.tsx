import { AVAILABILITY_LABELS, disciplineLabel, type FoundPerson } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PersonRow, StatusPill } from '@/shared/components';
import { joinFacts } from '@/shared/services';
import { space } from '@/styles';

const DISCIPLINES_SHOWN = 2;

export function PersonResult({ person }: { person: FoundPerson }): ReactElement {
  const { availability, disciplines, handle, headline, location } = person;
  const isAvailable = availability !== null && availability !== 'not_now';
  return (
    <PersonRow chevron profile={person} subtitle={joinFacts(headline ?? `@${handle}`, location)}>
      {(isAvailable || disciplines.length > 0) && (
        <View style={styles.pills}>
          {isAvailable && <StatusPill tone="success" label={AVAILABILITY_LABELS[availability]} />}
          {disciplines.slice(0, DISCIPLINES_SHOWN).map((discipline) => (
            <StatusPill key={discipline} label={disciplineLabel(discipline)} />
          ))}
        </View>
      )}
    </PersonRow>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, paddingTop: space.xs },
});
