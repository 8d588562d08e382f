import type { FoundPerson } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Section } from '@/shared/components';
import { space } from '@/styles';
import { PersonResult } from './PersonResult';

const SHOWN = 5;

interface PeopleInsteadProps {
  /** What was not found. */
  notice: string;
  people: FoundPerson[];
  onSeeAll: () => void;
}

/** A word such as "illustrator" names people and no work, so they show in its place. */
export function PeopleInstead({ notice, people, onSeeAll }: PeopleInsteadProps): ReactElement {
  return (
    <Section
      title="People who match"
      hint={notice}
      action={people.length > SHOWN && <Button small variant="text" label="See all" onPress={onSeeAll} />}
      style={styles.section}
    >
      {people.slice(0, SHOWN).map((person) => (
        <PersonResult key={person.id} person={person} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ section: { padding: space.sm } });
