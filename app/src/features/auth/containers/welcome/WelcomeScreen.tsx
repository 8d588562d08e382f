import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, PersonRow, Screen, ScrollBody, Section, Text } from '@/shared/components';
import { space } from '@/styles';
import { Prints } from '../../components/Prints';
import { useWelcome } from './useWelcome';

export function WelcomeScreen(): ReactElement {
  const { sampleAccounts, hasLapsed, isBusy, signInWithProvider, signInWithSample } = useWelcome();
  const hasSamples = sampleAccounts.length > 0;
  const { width } = useWindowDimensions();

  return (
    <Screen title="Welcome" headerless>
      <ScrollBody style={styles.page}>
        <Prints height={hasSamples ? 150 : Math.min(240, width * 0.62)} />
        <View style={styles.words}>
          <Text role="heading" variant="title" color="brand" align="center" style={styles.name}>
            Creative Network
          </Text>
          <Text color="secondary" align="center">
            Show your work, get found, and hire the people who make things.
          </Text>
        </View>
        {hasLapsed && (
          <Text role="status" variant="small" color="warning" align="center">
            Your session has ended. Sign in again to pick up your drafts and unsent messages.
          </Text>
        )}
        <Button label="Sign in or create account" loading={isBusy} onPress={signInWithProvider} />
        {hasSamples && (
          <Section title="Or try a sample account" hint="These people and their work are generated.">
            {sampleAccounts.map(({ idToken, profile, description }) => (
              <PersonRow
                key={idToken}
                profile={profile}
                subtitle={description}
                chevron
                onPress={() => signInWithSample(idToken)}
              />
            ))}
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: 'center', alignSelf: 'center', width: '100%', maxWidth: 440, paddingTop: space.lg },
  words: { gap: space.sm, marginBottom: space.xs },
  name: { fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
});
