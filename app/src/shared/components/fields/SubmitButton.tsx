import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/styles';
import { Button, type ButtonProps } from '../basics/Button';
import { Text } from '../basics/Text';

interface SubmitButtonProps extends ButtonProps {
  /** Why the form cannot be sent yet. It shows above the button, which is disabled meanwhile. */
  obstacle: string | undefined;
}

/** A form's one button, for a screen's `footer`. */
export function SubmitButton({ obstacle, disabled, ...button }: SubmitButtonProps): ReactElement {
  return (
    <View style={styles.footer}>
      {obstacle ? (
        <Text aria-live="polite" variant="detail" color="secondary" align="center">
          {obstacle}
        </Text>
      ) : null}
      <Button {...button} disabled={disabled || obstacle !== undefined} />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { flex: 1, gap: space.xs } });
