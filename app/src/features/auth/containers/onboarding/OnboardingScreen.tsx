import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NewProfileFields, useNewProfileForm } from '@/features/switcher';
import { Button, FormScreen, Text } from '@/shared/components';
import { signOut } from '@/shared/services';
import { space } from '@/styles';

export function OnboardingScreen(): ReactElement {
  const form = useNewProfileForm('personal');
  return (
    <FormScreen
      title="Your profile"
      headerless
      footer={
        <>
          <Button label="Sign out" variant="text" onPress={signOut} />
          <Button grow label="Create profile" loading={form.isBusy} onPress={form.submit} />
        </>
      }
    >
      <View style={styles.question}>
        <Text role="heading" variant="title" color="brand" align="center">
          Who is behind the work?
        </Text>
        <Text variant="small" color="secondary" align="center">
          Start with yourself. You can add a studio afterwards.
        </Text>
      </View>
      <NewProfileFields form={form} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ question: { gap: space.xs, marginTop: space.lg } });
