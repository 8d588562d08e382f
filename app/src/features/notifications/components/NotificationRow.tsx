import { NOTIFICATION_TYPES, type Notification, type NotificationCategory } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Icon, Tappable, Text, type IconName } from '@/shared/components';
import { formatAgo, joinFacts } from '@/shared/services';
import { avatarSize, makeStyles, radius, space } from '@/styles';
import { sentenceOf, wordingOf } from '../services/wording';

const ICONS: Record<NotificationCategory, IconName> = {
  connections: 'person-add',
  likes: 'heart',
  comments: 'chatbubble',
  jobs: 'briefcase',
  groups: 'people',
  messages: 'mail',
};

interface NotificationRowProps {
  notification: Notification;
  onPress: (notification: Notification) => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const styles = useStyles();
  const { actor, type, readAt, createdAt } = notification;
  const { who, did, what, quote, tally } = wordingOf(notification);
  const icon = ICONS[NOTIFICATION_TYPES[type].category];
  const when = joinFacts(formatAgo(createdAt), tally);

  return (
    <Tappable
      label={[!readAt && 'Unread', sentenceOf(notification), quote, when].filter(Boolean).join('. ')}
      onPress={() => onPress(notification)}
      style={styles.row}
    >
      {actor ? (
        <View>
          <Avatar profile={actor} />
          <View style={styles.kind}>
            <Icon name={icon} size={11} color="onBrand" />
          </View>
        </View>
      ) : (
        <View style={styles.reminder}>
          <Icon name={icon} color="brand" />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="small">
          <Text weight="semibold">{who}</Text> {did} <Text weight="semibold">{what}</Text>
        </Text>
        {quote ? (
          <Text variant="small" color="secondary" numberOfLines={1}>
            {quote}
          </Text>
        ) : null}
        <Text variant="detail" color={readAt ? 'secondary' : 'brand'}>
          {when}
        </Text>
      </View>
      <View style={[styles.dot, !readAt && styles.unread]} />
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.field,
  },
  kind: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 4,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.brand,
  },
  reminder: {
    width: avatarSize.row,
    height: avatarSize.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.brandSoft,
  },
  words: { flex: 1, gap: 2 },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  unread: { backgroundColor: colors.brand },
}));
