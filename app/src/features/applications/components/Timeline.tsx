import { APPLICATION_STATUS_LABELS, type Application, type TimelineEvent } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, LinkedText, Text, type IconName } from '@/shared/components';
import { formatDate, formatTime, joinFacts } from '@/shared/services';
import { makeStyles, radius, space, type ColorName } from '@/styles';
import { LAPSED_LABEL } from '../services/wording';

const DISC = 32;

interface Look {
  label: string;
  icon: IconName;
  color: ColorName;
}

const STEPS: Record<Exclude<TimelineEvent['kind'], 'message'> | 'lapsed', Look> = {
  applied: { label: 'Applied', icon: 'paper-plane', color: 'brand' },
  viewed: { label: 'Viewed', icon: 'eye', color: 'brand' },
  shortlisted: { label: APPLICATION_STATUS_LABELS.shortlisted, icon: 'star', color: 'brand' },
  hired: { label: APPLICATION_STATUS_LABELS.hired, icon: 'checkmark', color: 'success' },
  rejected: { label: APPLICATION_STATUS_LABELS.rejected, icon: 'close', color: 'secondary' },
  withdrawn: { label: APPLICATION_STATUS_LABELS.withdrawn, icon: 'arrow-undo', color: 'secondary' },
  lapsed: { label: LAPSED_LABEL, icon: 'hourglass', color: 'warning' },
};

interface Entry extends Look {
  id: string;
  createdAt: string;
  text?: string | null;
  isMine?: boolean;
}

function entriesOf(application: Application, events: TimelineEvent[]): Entry[] {
  const { applicant, job, side, lapsedAt } = application;
  const entries = events.map(({ id, kind, authorId, text, createdAt }): Entry => {
    if (kind !== 'message') return { ...STEPS[kind], id, createdAt };
    const isMine = (authorId === applicant.id) === (side === 'applicant');
    const other = side === 'poster' ? applicant : job?.poster;
    return {
      id,
      createdAt,
      text,
      isMine,
      label: isMine ? 'You' : (other?.displayName ?? ''),
      icon: 'chatbubble-outline',
      color: 'secondary',
    };
  });
  if (!lapsedAt) return entries;
  return [
    ...entries.filter(({ createdAt }) => createdAt <= lapsedAt),
    { ...STEPS.lapsed, id: 'lapsed', createdAt: lapsedAt },
    ...entries.filter(({ createdAt }) => createdAt > lapsedAt),
  ];
}

/** Steps and messages on one line, oldest first. */
export function Timeline({
  application,
  events,
}: {
  application: Application;
  events: TimelineEvent[];
}): ReactElement {
  const styles = useStyles();
  const entries = entriesOf(application, events);
  return (
    <View role="list" aria-label="Timeline">
      {entries.map(({ id, label, icon, color, createdAt, text, isMine }, index) => (
        <View key={id} role="listitem" style={styles.entry}>
          <View style={styles.track}>
            <View style={styles.disc}>
              <Icon name={icon} size={16} color={color} />
            </View>
            {index < entries.length - 1 && <View style={styles.line} />}
          </View>
          <View style={styles.words}>
            <Text weight="semibold">{label}</Text>
            <Text variant="detail" color="secondary">
              {joinFacts(formatDate(createdAt), formatTime(createdAt))}
            </Text>
            {text ? (
              <View style={[styles.bubble, isMine && styles.mine]}>
                <LinkedText selectable text={text} />
              </View>
            ) : null}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  entry: { flexDirection: 'row', gap: space.md },
  track: { alignItems: 'center' },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.field },
  words: { flex: 1, paddingBottom: space.md },
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderTopLeftRadius: 0,
    backgroundColor: colors.card,
  },
  mine: { backgroundColor: colors.brandSoft },
}));
