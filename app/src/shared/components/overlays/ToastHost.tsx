import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { makeStyles, radius, size, space } from '@/styles';
import { useKeyboardHeight } from '../../device';
import { hideToast, useToast, type ToastMessage } from '../../services/toast';
import { Icon } from '../basics/Icon';
import { IconButton } from '../basics/IconButton';
import { Tappable } from '../elements/Tappable';
import { Text } from '../basics/Text';
import { useTabBarOffset } from '../layout/clearance';

const READING_MS = 3_500;
const ACTING_MS = 8_000;

function ToastCard({ text, isError, action }: ToastMessage): ReactElement {
  const styles = useStyles();
  // The library avoids only the iOS keyboard, and only one that opened after this host was mounted.
  const marginBottom = useKeyboardHeight();
  return (
    <View
      role={isError ? 'alert' : 'status'}
      style={[styles.card, { marginBottom }, !action && styles.untouchable]}
    >
      {isError && <Icon name="alert-circle" color="page" />}
      <Text variant="small" color="page" style={styles.text}>
        {text}
      </Text>
      {action && (
        <View style={styles.controls}>
          <Tappable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text variant="small" weight="bold" color="brandSoft">
              {action.label}
            </Text>
          </Tappable>
          <IconButton icon="md:close" label="Dismiss" size={18} color="page" onPress={hideToast} />
        </View>
      )}
    </View>
  );
}

// The library draws its `success` card, unseen, until the first toast: a tab stop wider than a small phone.
const CARDS: ToastConfig = {
  success: ({ isVisible, props }) => (isVisible ? <ToastCard {...(props as ToastMessage)} /> : null),
};

/** The message lives in a store, so a toast outlasts the sheet that raised it. */
export function ToastHost(): ReactElement {
  const message = useToast((toast) => toast.current);
  const bottomOffset = useTabBarOffset() + size.tabBar + space.sm;

  useEffect(() => {
    if (!message) return Toast.hide();
    AccessibilityInfo.announceForAccessibility(message.text);
    Toast.show({
      props: message,
      visibilityTime: message.durationMs ?? (message.action ? ACTING_MS : READING_MS),
      onHide: hideToast,
    });
  }, [message]);

  return (
    <Toast
      config={CARDS}
      position="bottom"
      bottomOffset={bottomOffset}
      avoidKeyboard={false}
      swipeable={false}
    />
  );
}

const useStyles = makeStyles(({ colors, shadow }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    width: '94%',
    maxWidth: 480,
    minHeight: size.control,
    paddingLeft: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: shadow,
  },
  untouchable: { paddingRight: space.md, pointerEvents: 'none' },
  text: { flex: 1, paddingVertical: space.sm },
  controls: { flexDirection: 'row', alignItems: 'center' },
  action: { minHeight: size.target, minWidth: size.target, alignItems: 'center', justifyContent: 'center' },
}));
