import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Avatar, Button, Section, Tappable, Text } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { makeStyles, radius, space } from '@/styles';
import { useSuggestions } from '../services/connections';
import { suggestionReason } from '../services/suggestionReason';
import { ConnectButton } from './ConnectButton';

const SHOWN = 10;

/** A rail of people to connect with. It draws nothing until there is someone. */
export function SuggestedPeople(): ReactElement | null {
  const styles = useStyles();
  const { items } = useSuggestions();
  if (items.length === 0) return null;
  return (
    <View style={styles.rail}>
      <Section
        title="People to meet"
        style={styles.title}
        action={
          <Button
            small
            variant="text"
            label="See all"
            onPress={() => openScreen('Network', { tab: 'suggestions' })}
          />
        }
      />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.cards}>
        {items.slice(0, SHOWN).map((suggestion) => {
          const { profile } = suggestion;
          return (
            <View key={profile.id} style={styles.card}>
              <Tappable
                onPress={() => openScreen('Profile', { profileId: profile.id })}
                style={styles.person}
              >
                <Avatar profile={profile} size="rail" ring />
                <Text variant="small" weight="bold" align="center" numberOfLines={1}>
                  {profile.displayName}
                </Text>
                <Text variant="detail" color="secondary" align="center" numberOfLines={2}>
                  {suggestionReason(suggestion) ?? profile.headline ?? `@${profile.handle}`}
                </Text>
              </Tappable>
              <ConnectButton small profile={profile} />
            </View>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  rail: { gap: space.xs, paddingVertical: space.sm },
  title: { paddingLeft: space.md, paddingRight: space.xs },
  cards: { gap: space.sm, paddingHorizontal: space.sm },
  card: {
    width: 155,
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  person: { flexGrow: 1, alignItems: 'center', gap: space.xs, paddingTop: space.xs },
}));
