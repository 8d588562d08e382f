import { formatRate, type Application, type Decision } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { Avatar, Box, Icon, Tappable, Text, useColumnWidth } from '@/shared/components';
import { joinFacts } from '@/shared/services';
import { makeStyles, radius, size, space } from '@/styles';
import { formatAnswer } from '../services/wording';
import { DecisionButtons } from './DecisionButtons';
import { StandingMarks } from './StandingMarks';
import { WorkStrip } from './WorkStrip';

interface ApplicantCardProps {
  application: Application;
  selected: boolean;
  sending: Decision | undefined;
  onOpen: () => void;
  onOpenProfile: () => void;
  onSelect: () => void;
  onDecide: (decision: Decision) => void;
}

function Summary({ application }: { application: Application }): ReactElement {
  const styles = useStyles();
  const { coverNote, quote, answers, privateNote } = application;
  return (
    <>
      <Box style={styles.marks}>
        <StandingMarks application={application} />
        <Box style={[styles.line, styles.quote]}>
          <Text variant="small" weight="bold" align="right" style={styles.shrink}>
            {quote && formatRate(quote)}
          </Text>
          <Icon name="chevron-forward" size={16} color="secondary" />
        </Box>
      </Box>
      {coverNote ? (
        <Text variant="small" numberOfLines={2}>
          {coverNote}
        </Text>
      ) : null}
      {answers
        .filter(({ value }) => typeof value === 'boolean')
        .map((answer) => (
          <Box key={answer.questionId} style={styles.line}>
            <Text variant="detail" color="secondary" numberOfLines={1} style={styles.shrink}>
              {answer.question}
            </Text>
            <Text variant="detail" weight="bold">
              {formatAnswer(answer)}
            </Text>
          </Box>
        ))}
      {privateNote ? (
        <Box style={styles.line}>
          <Icon name="lock-closed-outline" size={14} color="brand" />
          <Text variant="detail" color="brand" numberOfLines={1} style={styles.shrink}>
            {privateNote}
          </Text>
        </Box>
      ) : null}
    </>
  );
}

export function ApplicantCard(props: ApplicantCardProps): ReactElement {
  const { application, selected, sending, onOpen, onOpenProfile, onSelect, onDecide } = props;
  const styles = useStyles();
  const { applicant, samples, profileWork, status } = application;
  const width = useColumnWidth(space.sm);
  const name = applicant.displayName;
  const work = samples.length > 0 ? samples : profileWork;
  const isWithdrawn = status === 'withdrawn';

  return (
    <Box role="article" aria-label={name} style={[styles.card, selected && styles.selected]}>
      {work.length > 0 && (
        <Tappable label={`See the work of ${name}`} onPress={onOpen}>
          <WorkStrip
            work={work}
            width={width}
            caption={samples.length > 0 ? undefined : 'From their profile'}
          />
        </Tappable>
      )}
      <Box style={styles.head}>
        <Tappable label={`Open the profile of ${name}`} onPress={onOpenProfile} style={styles.person}>
          <Avatar profile={applicant} size="post" />
          <Box style={styles.fill}>
            <Text weight="bold" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="detail" color="secondary" numberOfLines={1}>
              {joinFacts(applicant.headline ?? `@${applicant.handle}`, applicant.location)}
            </Text>
          </Box>
        </Tappable>
        {!isWithdrawn && (
          <Tappable
            role="checkbox"
            aria-checked={selected}
            label={`Select ${name}`}
            onPress={onSelect}
            style={styles.tick}
          >
            <Icon
              name={selected ? 'checkmark-circle' : 'ellipse-outline'}
              size={28}
              color={selected ? 'brand' : 'outline'}
            />
          </Tappable>
        )}
      </Box>
      <Tappable accessibilityHint="Opens the application" onPress={onOpen} style={styles.summary}>
        <Summary application={application} />
      </Tappable>
      {!isWithdrawn && (
        <Box style={styles.foot}>
          <DecisionButtons name={name} status={status} sending={sending} onDecide={onDecide} />
        </Box>
      )}
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    paddingBottom: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.brandSoft },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  person: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: size.target },
  tick: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
  summary: {
    gap: space.xs,
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  marks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  quote: { flexShrink: 1, marginLeft: 'auto' },
  foot: { flexDirection: 'row', paddingHorizontal: space.md, paddingBottom: space.xs },
  fill: { flexGrow: 1, flexShrink: 1 },
  shrink: { flexShrink: 1 },
}));
