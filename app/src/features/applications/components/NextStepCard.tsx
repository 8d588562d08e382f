import type { RoleProgress } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Text } from '@/shared/components';
import { isolate, plural } from '@/shared/services';
import { makeStyles, radius, space } from '@/styles';
import { isFinished, undecidedCount } from '../services/wording';

interface NextStepCardProps {
  role: RoleProgress;
  roles: RoleProgress[];
  onFinish: () => void;
  onChooseRole: (jobId: string) => void;
}

interface Step {
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

function nextStep({ role, roles, onFinish, onChooseRole }: NextStepCardProps): Step | null {
  if (isFinished(role)) {
    const next = roles.find((other) => !isFinished(other));
    if (!next) return { title: 'Hiring is finished', message: 'Every applicant has an answer.' };
    return {
      title: 'Everyone has an answer',
      message: `Still hiring: ${isolate(next.title)}`,
      action: { label: 'Next role', onPress: () => onChooseRole(next.id) },
    };
  }
  const isFilled = role.counts.hired >= role.openings;
  if (!isFilled && role.isOpen) return null;
  const waiting = undecidedCount(role);
  return {
    title: isFilled ? 'Every opening is filled' : 'Applications have closed',
    message:
      waiting > 0
        ? `${plural(waiting, 'person is', 'people are')} waiting for an answer.`
        : 'The job still takes applications.',
    action: { label: 'Finish hiring', onPress: onFinish },
  };
}

/** Suggests finishing once a role is filled or closed, and then the project's next role. */
export function NextStepCard(props: NextStepCardProps): ReactElement | null {
  const styles = useStyles();
  const step = nextStep(props);
  if (!step) return null;
  return (
    <View style={styles.card}>
      <View style={styles.words}>
        <Text variant="small" weight="bold" color="brand">
          {step.title}
        </Text>
        <Text variant="detail">{step.message}</Text>
      </View>
      {step.action && <Button small {...step.action} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    marginHorizontal: space.sm,
    marginBottom: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.brandSoft,
  },
  words: { flexGrow: 1, flexBasis: 140, gap: 2 },
}));
