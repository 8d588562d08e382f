import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Badge, Icon, Tappable, Text, useTabBarOffset, type IconName } from '@/shared/components';
import type { TabParams } from '@/shared/routes';
import { useActiveProfile, useUnread, useUnreadElsewhere } from '@/shared/services';
import { makeStyles, radius, size, space } from '@/styles';

type TabName = keyof TabParams;

const ICONS: Record<TabName, IconName> = {
  Home: 'md:home-filled',
  Discovery: 'md:explore',
  Jobs: 'md:work',
  Notifications: 'md:notifications',
  Menu: 'md:menu',
};

/** Menu leads to the switcher, so it counts what waits for the account's other profiles. */
function useTabBadges(profileId: string): Partial<Record<TabName, number>> {
  const unreadFor = useUnread();
  return { Notifications: unreadFor(profileId).notifications, Menu: useUnreadElsewhere() };
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const bottom = useTabBarOffset();
  const active = useActiveProfile();
  const badges = useTabBadges(active.id);

  return (
    <View style={[styles.dock, { bottom }]}>
      <View role="tablist" aria-label="Main" style={styles.capsule}>
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const isActive = index === state.index;
          const color = isActive ? 'brand' : 'secondary';
          const unread = badges[name] ?? 0;
          return (
            <Tappable
              key={route.key}
              role="tab"
              aria-selected={isActive}
              label={unread > 0 ? `${name}, ${unread} unread` : name}
              style={styles.item}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                if (!isActive) navigation.navigate(name);
              }}
            >
              <View style={[styles.disc, isActive && styles.activeDisc]}>
                {name === 'Menu' && active.kind === 'business' ? (
                  // An owner always sees which business they act as.
                  <Avatar profile={active} size="chat" />
                ) : (
                  <Icon name={ICONS[name]} size={26} color={color} />
                )}
                <Badge count={unread} style={styles.badge} />
              </View>
              <Text variant="tiny" color={color} maxFontSizeMultiplier={1} style={styles.label}>
                {name}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadow }) => ({
  dock: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  capsule: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 480,
    height: size.tabBar,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.page,
    boxShadow: shadow,
  },
  item: { flex: 1, gap: 3, alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
  disc: { width: 48, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  activeDisc: { backgroundColor: colors.selected },
  badge: { position: 'absolute', top: -4, left: 26 },
  // Wider than its item, so that the longest name stays whole on the narrowest phone.
  label: { width: 80, textAlign: 'center', letterSpacing: -0.2, pointerEvents: 'none' },
}));
