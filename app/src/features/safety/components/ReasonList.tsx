import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Tappable, Text, type Choice } from '@/shared/components';
import { size, space } from '@/styles';

interface ReasonListProps {
  label: string;
  choices: Choice[];
  value: string | undefined;
  onChange: (value: string) => void;
}

export function ReasonList({ label, choices, value, onChange }: ReasonListProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        return (
          <Tappable
            key={choice.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(choice.value)}
            style={styles.choice}
          >
            <Icon
              name={isChosen ? 'radio-button-on' : 'radio-button-off'}
              color={isChosen ? 'brand' : 'outline'}
            />
            <Text style={styles.label}>{choice.label}</Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: size.target },
  label: { flex: 1 },
});
