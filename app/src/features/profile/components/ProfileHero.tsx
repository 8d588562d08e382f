import {
  AVAILABILITY_LABELS,
  disciplineLabel,
  formatRate,
  type Profile,
  type ProfileCard,
} from '@creative-network/contract';
import type { ReactElement, ReactNode } from 'react';
import { Avatar, Box, Chip, ChipRow, CoverPicture, PageCover, StatusPill, Text } from '@/shared/components';
import { joinFacts, plural } from '@/shared/services';
import { avatarSize, makeStyles, radius, space } from '@/styles';
import { Biography } from './Biography';
import { Counts } from './Counts';

export const COVER_HEIGHT = 150;
const AVATAR_RIM = 4;

interface ProfileHeroProps {
  /** All that is known until `profile` arrives. */
  card: ProfileCard;
  profile: Profile | undefined;
  actions: ReactNode;
  onOpenConnections?: () => void;
}

function CreatorTop({
  card,
  coverUrl,
}: {
  card: ProfileCard;
  coverUrl: string | null | undefined;
}): ReactElement {
  const styles = useStyles();
  return (
    <Box style={styles.top}>
      <Box style={styles.cover}>{coverUrl !== undefined && <CoverPicture url={coverUrl} />}</Box>
      <Box style={styles.rim}>
        <Avatar profile={card} size="profile" />
      </Box>
      <Text role="heading" variant="name" align="center" style={styles.inset}>
        {card.displayName}
      </Text>
      <Text variant="small" color="secondary" align="center" style={styles.inset}>
        {joinFacts(`@${card.handle}`, card.location)}
      </Text>
    </Box>
  );
}

function Standing({
  card: { availability },
  profile,
}: Pick<ProfileHeroProps, 'card' | 'profile'>): ReactElement {
  const styles = useStyles();
  const isAvailable = availability !== 'not_now';
  const openJobs = profile?.counts.openJobs ?? 0;
  return (
    <>
      {availability && (
        <StatusPill
          label={AVAILABILITY_LABELS[availability]}
          tone={isAvailable ? 'success' : 'neutral'}
          icon={isAvailable ? 'checkmark-circle' : 'pause-circle'}
          style={styles.pill}
        />
      )}
      {profile?.rate && <StatusPill label={formatRate(profile.rate)} style={styles.pill} />}
      {openJobs > 0 && (
        <StatusPill
          label={`Hiring · ${plural(openJobs, 'open job')}`}
          tone="brand"
          icon="briefcase"
          style={styles.pill}
        />
      )}
    </>
  );
}

/** Everything above the tabs. A creator is centred under a cover; a studio has a name plate on it. */
export function ProfileHero({ card, profile, actions, onOpenConnections }: ProfileHeroProps): ReactElement {
  const styles = useStyles();
  const isStudio = card.kind === 'business';
  const align = isStudio ? undefined : 'center';
  return (
    <Box>
      {isStudio ? (
        <PageCover
          url={profile?.coverUrl}
          title={card.displayName}
          subtitle={joinFacts(`@${card.handle}`, card.location)}
          leading={<Avatar profile={card} />}
        />
      ) : (
        <CreatorTop card={card} coverUrl={profile?.coverUrl} />
      )}
      <Box style={[styles.inset, styles.details]}>
        {card.headline ? (
          <Text align={align} weight={isStudio ? 'semibold' : undefined}>
            {card.headline}
          </Text>
        ) : null}
        <ChipRow style={!isStudio && styles.centred}>
          {profile?.disciplines.map((discipline) => (
            <Chip key={discipline} label={disciplineLabel(discipline)} />
          ))}
          <Standing card={card} profile={profile} />
        </ChipRow>
        <Counts counts={profile?.counts} onOpenConnections={onOpenConnections} />
        <Box style={styles.actions}>{actions}</Box>
        {profile && <Biography bio={profile.bio} links={profile.links} align={align} />}
      </Box>
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  top: { alignItems: 'center' },
  cover: { alignSelf: 'stretch', height: COVER_HEIGHT, backgroundColor: colors.field },
  rim: {
    marginTop: -(avatarSize.profile / 2 + AVATAR_RIM + space.sm),
    marginBottom: space.xs,
    padding: AVATAR_RIM,
    borderRadius: radius.pill,
    backgroundColor: colors.page,
  },
  inset: { maxWidth: '100%', paddingHorizontal: space.lg },
  details: { gap: space.sm, paddingVertical: space.sm },
  centred: { justifyContent: 'center' },
  pill: { alignSelf: 'center', minHeight: 28, marginVertical: 3 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, minHeight: 44 },
}));
