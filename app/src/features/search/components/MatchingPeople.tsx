import type { FoundPerson } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Section } from '@/shared/components';
import { space } from '@/styles';
import { PersonResult } from './PersonResult';

const SHOWN_ALONE = 5;
const SHOWN_ABOVE_WORK = 1;

interface MatchingPeopleProps {
  /** Says that no work was found, which leaves room for more people. */
  notice: string | undefined;
  people: FoundPerson[];
  onSeeAll: () => void;
}

/** A name, or a word such as "illustrator", means people even in a search for work. */
export function MatchingPeople({ notice, people, onSeeAll }: MatchingPeopleProps): ReactElement {
  const shown = notice ? SHOWN_ALONE : SHOWN_ABOVE_WORK;
  return (
    <Section
      title="People who match"
      hint={notice}
      action={people.length > shown && <Button small variant="text" label="See all" onPress={onSeeAll} />}
      style={styles.section}
    >
      {people.slice(0, shown).map((person) => (
        <PersonResult key={person.id} person={person} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ section: { padding: space.sm } });
