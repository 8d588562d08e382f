import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, type IconName } from '@/shared/components';
import { makeStyles, radius, space } from '@/styles';

interface HistoryCardProps {
  icon: IconName;
  title: string;
  subtitle: string | null;
  period: string;
  description?: string | null;
  isLast: boolean;
}

/** One stop on a line of roles or studies. */
export function HistoryCard({
  icon,
  title,
  subtitle,
  period,
  description,
  isLast,
}: HistoryCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.stop}>
      <View style={styles.track}>
        <View style={styles.disc}>
          <Icon name={icon} size={20} color="brand" />
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={styles.words}>
        <Text weight="bold">{title}</Text>
        {subtitle ? <Text variant="small">{subtitle}</Text> : null}
        <Text variant="detail" color="secondary">
          {period}
        </Text>
        {description ? (
          <Text variant="small" color="secondary" style={styles.description}>
            {description}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stop: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs },
  track: { alignItems: 'center', gap: space.xs },
  disc: { padding: space.sm, borderRadius: radius.pill, backgroundColor: colors.brandSoft },
  line: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.field },
  words: { flex: 1, gap: 2, paddingBottom: space.lg },
  description: { marginTop: space.xs },
}));
