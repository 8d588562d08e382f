import { NavigationContext } from '@react-navigation/native';
import {
  startTransition,
  use,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, size, space } from '@/styles';
import { IconButton } from '../basics/IconButton';
import { Box } from '../elements/Box';
import { OfflineBanner } from '../states/OfflineBanner';
import { ActionBar } from './ActionBar';
import { IsFootCleared, useBottomClearance, useIsInTab } from './clearance';
import { Header, type HeaderProps } from './Header';
import { RefreshSlot } from './refreshSlot';

interface ScreenLayoutProps extends HeaderProps {
  /** Leaves the header out. The title still names the browser's tab. */
  headerless?: boolean;
  /** A wider column on large screens, for grids. */
  wide?: boolean;
  /** A bar fixed at the foot, above the keyboard. Its children sit in a row. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, offline banner, a centred column, and room for the keyboard. */
export function Screen({
  headerless,
  wide,
  footer,
  children,
  actions,
  ...header
}: ScreenLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInTab = useIsInTab();
  const navigation = use(NavigationContext);
  const [slot, setSlot] = useState<{ refresh: () => void } | null>(null);

  // The title renders the whole navigator again, which can wait until the screen shows.
  useEffect(
    () => startTransition(() => navigation?.setOptions({ title: header.title })),
    [navigation, header.title],
  );

  // The keyboard covers the home bar, so the room that the footer leaves for that can go behind it.
  const keyboardOffset = footer ? Math.min(0, space.sm - insets.bottom) : 0;

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={keyboardOffset} style={styles.page}>
      <Box
        style={[
          styles.column,
          wide && styles.wide,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {!headerless && (
          <Header
            back={!isInTab}
            {...header}
            actions={
              <>
                {slot && !header.center && (
                  <IconButton icon="md:refresh" label="Refresh" onPress={slot.refresh} />
                )}
                {actions}
              </>
            }
          />
        )}
        <OfflineBanner />
        <RefreshSlot value={setSlot}>
          <IsFootCleared value={Boolean(footer)}>
            <Box style={styles.content}>{children}</Box>
          </IsFootCleared>
        </RefreshSlot>
        {footer ? <ActionBar>{footer}</ActionBar> : null}
      </Box>
    </KeyboardAvoidingView>
  );
}

interface ScrollBodyProps extends ScrollViewProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<ScrollView>;
}

/** Scrolling content, inset 20, with a gap of 20 between its children. */
export function ScrollBody({ children, style, ...scroll }: ScrollBodyProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomClearance() + space.lg;
  return (
    <ScrollView
      {...scroll}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, { paddingBottom }, style]}
    >
      {children}
    </ScrollView>
  );
}

/** A screen whose content scrolls: a form, with its buttons in `footer`, or a page to read. */
export function FormScreen({ children, ...screen }: ScreenLayoutProps): ReactElement {
  return (
    <Screen {...screen}>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: size.column },
  wide: { maxWidth: size.wideColumn },
  content: { flex: 1 },
  body: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.sm },
}));
