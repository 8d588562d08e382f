import type { RoleProgress } from '@creative-network/contract';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Badge, Icon, Tappable, Text } from '@/shared/components';
import { makeStyles, radius, space } from '@/styles';
import { isFinished, progressOf } from '../services/wording';

/** How much of the role before the current one stays in view. */
const PEEK = 60;

interface RoleRailProps {
  roles: RoleProgress[];
  currentId: string;
  onChoose: (jobId: string) => void;
}

/** A project's roles side by side, each with how far its hiring has come. */
export function RoleRail({ roles, currentId, onChoose }: RoleRailProps): ReactElement {
  const styles = useStyles();
  const rail = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const offset = offsets[currentId] ?? 0;
  useEffect(() => {
    rail.current?.scrollTo({ x: Math.max(0, offset - PEEK) });
  }, [offset]);

  return (
    <ScrollView
      ref={rail}
      horizontal
      role="tablist"
      aria-label="Roles"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.rail}
    >
      {roles.map((role) => {
        const isCurrent = role.id === currentId;
        return (
          <View
            key={role.id}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsets((known) => ({ ...known, [role.id]: layout.x }))
            }
          >
            <Tappable
              role="tab"
              aria-selected={isCurrent}
              label={`${role.title}, ${progressOf(role)}, ${role.unseen} new`}
              onPress={() => onChoose(role.id)}
              style={[styles.role, isCurrent && styles.current]}
            >
              <View style={styles.title}>
                <Text
                  variant="small"
                  weight="bold"
                  color={isCurrent ? 'onBrand' : 'text'}
                  numberOfLines={1}
                  style={styles.name}
                >
                  {role.title}
                </Text>
                {isFinished(role) ? (
                  <Icon name="checkmark-circle" size={18} color={isCurrent ? 'onBrand' : 'success'} />
                ) : (
                  <Badge count={role.unseen} />
                )}
              </View>
              <Text variant="detail" color={isCurrent ? 'onBrand' : 'secondary'}>
                {progressOf(role)}
              </Text>
            </Tappable>
          </View>
        );
      })}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  rail: { gap: space.sm, paddingHorizontal: space.sm },
  role: {
    flexGrow: 1,
    minWidth: 150,
    maxWidth: 260,
    gap: 2,
    padding: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  current: { backgroundColor: colors.brand },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flexGrow: 1, flexShrink: 1 },
}));
