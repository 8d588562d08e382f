import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Tappable, Text } from '@/shared/components';
import { useActiveProfile } from '@/shared/services';
import { makeStyles, radius, space } from '@/styles';
import { ProfileSwitcherSheet } from './ProfileSwitcherSheet';

interface ActingAsRowProps {
  /** Such as "Posting as". */
  label: string;
  /** Only says who is acting, as when editing something that already has an owner. */
  locked?: boolean;
}

/** Shows the active profile inside a form, and switches it without leaving the form. */
export function ActingAsRow({ label, locked = false }: ActingAsRowProps): ReactElement {
  const styles = useStyles();
  const profile = useActiveProfile();
  const [isOpen, setIsOpen] = useState(false);
  const identity = (
    <>
      <Avatar profile={profile} size="post" />
      <View style={styles.words}>
        <Text variant="detail" color="secondary">
          {label}
        </Text>
        <Text weight="semibold" numberOfLines={2}>
          {profile.displayName}
        </Text>
      </View>
    </>
  );
  if (locked) return <View style={styles.row}>{identity}</View>;

  return (
    <>
      <Tappable
        label={`${label} ${profile.displayName}. Switch`}
        onPress={() => setIsOpen(true)}
        style={styles.row}
      >
        {identity}
        <Text variant="small" weight="semibold" color="brand" maxFontSizeMultiplier={1.3}>
          Switch
        </Text>
      </Tappable>
      <ProfileSwitcherSheet visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingRight: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
}));
