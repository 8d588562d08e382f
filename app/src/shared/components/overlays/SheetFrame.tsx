import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, size, space } from '@/styles';
import { useReducedMotion } from '../../device';
import { IconButton } from '../basics/IconButton';
import { Text } from '../basics/Text';
import { ActionBar } from '../layout/ActionBar';
import { IsFootCleared } from '../layout/clearance';
import { RefreshSlot } from '../layout/refreshSlot';

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** After it has left the screen. iOS cannot present a picker or another sheet before that. */
  onClosed?: () => void;
  /** A fixed row of buttons. */
  footer?: ReactNode;
  /** For a list: the sheet takes its full height, and its content scrolls by itself. */
  fill?: boolean;
  children: ReactNode;
}

const NO_SLOT = (): void => undefined;

/** A panel at the foot of a phone, or in the middle of a wide screen. `above` is drawn over it. */
export function SheetFrame(props: SheetProps & { above?: ReactNode }): ReactElement {
  const { visible, title, onClose, onClosed, footer, fill, children, above } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useWindowDimensions().width > size.column;
  const isStill = useReducedMotion() || Platform.OS === 'web';

  // Only iOS waits for a modal to leave, and says when it has.
  const wasVisible = useRef(false);
  const reportClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    if (wasVisible.current && !visible && Platform.OS !== 'ios') reportClosed();
    wasVisible.current = visible;
  }, [visible]);

  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={isStill ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
      onDismiss={Platform.OS === 'ios' ? onClosed : undefined}
    >
      {/* The keyboard covers the home bar, so the room left for that can go behind it. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.scrim}>
        <View style={[styles.stage, isWide && styles.wideStage, { paddingTop: insets.top + space.xl }]}>
          <View
            aria-hidden
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <View
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              isWide && styles.widePanel,
              fill && styles.filled,
              { paddingBottom: insets.bottom },
            ]}
          >
            <View style={styles.head}>
              <Text role="heading" aria-level={2} variant="heading" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              <IconButton icon="md:close" label="Close" color="secondary" onPress={onClose} />
            </View>
            <IsFootCleared value>
              <RefreshSlot value={NO_SLOT}>
                {fill ? (
                  <View style={styles.filled}>{children}</View>
                ) : (
                  <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                    {children}
                  </ScrollView>
                )}
              </RefreshSlot>
              {footer ? <ActionBar>{footer}</ActionBar> : null}
            </IsFootCleared>
          </View>
        </View>
      </KeyboardAvoidingView>
      {above}
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, shadow }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  wideStage: { justifyContent: 'center', paddingBottom: space.xl },
  panel: {
    flexShrink: 1,
    width: '100%',
    borderTopLeftRadius: radius.tile,
    borderTopRightRadius: radius.tile,
    backgroundColor: colors.page,
    boxShadow: shadow,
  },
  widePanel: { maxWidth: 520, borderRadius: radius.tile },
  filled: { flex: 1 },
  // Without a least width, a browser lets one long word push Close off the screen.
  title: { flex: 1, minWidth: 0 },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: space.lg,
    paddingBottom: space.xs,
  },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
}));
