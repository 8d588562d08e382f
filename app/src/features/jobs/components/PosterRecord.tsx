import type { PosterRecord as Record } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Section, Text } from '@/shared/components';
import { formatMonth } from '@/shared/services';
import { makeStyles, radius, space } from '@/styles';

const NARROWEST_FACT = 70;

export function PosterRecord({ record }: { record: Record }): ReactElement {
  const styles = useStyles();
  const flexBasis = NARROWEST_FACT * useWindowDimensions().fontScale;
  const { memberSince, hires, answeredShare } = record;
  const facts = [
    ['Member since', formatMonth(memberSince)],
    ['Hires made', String(hires)],
  ];
  // Rounded down, so that 100% means everyone.
  if (answeredShare !== null)
    facts.push(['Applicants answered', `${Math.floor(answeredShare * 100 + 1e-9)}%`]);
  return (
    <Section title="Hiring record">
      <View style={styles.record}>
        {facts.map(([label, value]) => (
          <View key={label} accessible style={[styles.fact, { flexBasis }]}>
            <Text weight="bold" color="brand" align="center">
              {value}
            </Text>
            <Text variant="detail" color="secondary" align="center">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  record: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  fact: { flexGrow: 1, gap: 2 },
}));
