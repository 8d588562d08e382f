import type { ApplicationStatus, Decision } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Button } from '@/shared/components';
import { space } from '@/styles';
import { DECISION_WORDS } from '../services/wording';

const FROM_NO_TO_YES = ['rejected', 'shortlisted', 'hired'] as const;

interface DecisionButtonsProps {
  /** Whom they are about, for screen readers. */
  name: string;
  /** Left out for a selection, whose statuses may differ. */
  status?: ApplicationStatus;
  sending?: Decision;
  onDecide: (decision: Decision) => void;
}

/** Each button keeps its place whatever the status, so a second tap cannot land on another decision. */
export function DecisionButtons({ name, status, sending, onDecide }: DecisionButtonsProps): ReactElement {
  const likelyNext = status === 'shortlisted' ? 'hired' : status === 'submitted' ? 'shortlisted' : undefined;
  return (
    <Box style={styles.row}>
      {FROM_NO_TO_YES.map((decision) => (
        <Button
          key={decision}
          small
          grow
          label={DECISION_WORDS[decision].verb}
          accessibilityLabel={`${DECISION_WORDS[decision].verb} ${name}`}
          variant={decision === likelyNext ? 'filled' : 'outline'}
          loading={sending === decision}
          disabled={decision === status}
          onPress={() => onDecide(decision)}
        />
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
});
