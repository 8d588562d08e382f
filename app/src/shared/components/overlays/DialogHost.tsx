import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/styles';
import { Button } from '../basics/Button';
import { Text } from '../basics/Text';
import { Row } from '../layout/Row';
import { closeThen, dismissDialog, useDialog } from './dialogs';
import { SheetFrame } from './SheetFrame';

function finish(): void {
  const { outcome } = useDialog.getState();
  useDialog.setState({ dialog: null, outcome: null });
  outcome?.();
}

export function DialogHost(): ReactElement | null {
  const { dialog, outcome } = useDialog();
  if (!dialog) return null;

  // The key gives a question that follows a menu a modal of its own, which takes the keyboard afresh.
  return (
    <SheetFrame
      key={`${dialog.kind}/${dialog.title}`}
      visible={!outcome}
      title={dialog.title}
      onClose={dismissDialog}
      onClosed={finish}
    >
      {dialog.kind === 'menu' ? (
        <View style={styles.choices}>
          {dialog.actions.map(({ label, icon, destructive, onPress }) => (
            <Row
              key={label}
              title={label}
              icon={icon}
              color={destructive ? 'error' : undefined}
              onPress={() => closeThen(onPress)}
            />
          ))}
        </View>
      ) : (
        <>
          <Text color="secondary">{dialog.message}</Text>
          <View style={styles.choices}>
            <Button
              label={dialog.confirmLabel}
              variant={dialog.destructive ? 'danger' : 'filled'}
              onPress={() => closeThen(() => dialog.answer(true))}
            />
            <Button label={dialog.cancelLabel ?? 'Cancel'} variant="text" onPress={dismissDialog} />
          </View>
        </>
      )}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.xs } });
