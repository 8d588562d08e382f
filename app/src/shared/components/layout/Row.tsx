import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, size, space, type ColorName } from '@/styles';
import { Icon, type IconName } from '../basics/Icon';
import { Tappable } from '../elements/Tappable';
import { Text } from '../basics/Text';
import { Box } from '../elements/Box';

export interface RowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  /** In place of an icon, such as an avatar. */
  leading?: ReactNode;
  /** It lies outside the part that `onPress` covers, so it can hold controls. */
  trailing?: ReactNode;
  chevron?: boolean;
  onPress?: () => void;
  label?: string;
  color?: ColorName;
  selected?: boolean;
  /** No grey card behind it. */
  plain?: boolean;
  /** More lines under the subtitle. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Row(props: RowProps): ReactElement {
  const { title, subtitle, icon, leading, trailing, chevron, onPress, color, selected, plain } = props;
  const styles = useStyles();
  const content = (
    <>
      {icon ? <Icon name={icon} color={color ?? 'brand'} style={styles.icon} /> : leading}
      <Box style={styles.words}>
        <Text weight="semibold" color={color} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {props.children}
      </Box>
      {chevron && <Icon name="chevron-forward" size={18} color="secondary" />}
    </>
  );
  return (
    <Box style={[styles.row, !plain && styles.card, selected && styles.selected, props.style]}>
      {onPress ? (
        <Tappable label={props.label} onPress={onPress} style={styles.main}>
          {content}
        </Tappable>
      ) : (
        <Box style={styles.main}>{content}</Box>
      )}
      {trailing ? <Box style={styles.trailing}>{trailing}</Box> : null}
    </Box>
  );
}

interface FactRowProps {
  icon: IconName;
  /** A small line above the value. */
  label?: string;
  value: string;
}

/** One fact in a pill, with its icon on a disc. */
export function FactRow({ icon, label, value }: FactRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Box style={styles.fact}>
      <Box style={styles.disc}>
        <Icon name={icon} size={20} color="brand" />
      </Box>
      <Box style={styles.words}>
        {label ? (
          <Text variant="detail" color="secondary">
            {label}
          </Text>
        ) : null}
        <Text variant="small" weight="semibold">
          {value}
        </Text>
      </Box>
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    borderRadius: radius.field,
  },
  card: { backgroundColor: colors.card },
  selected: { backgroundColor: colors.selected },
  main: {
    flexGrow: 1,
    // Controls that would leave the words less than this go under them.
    flexBasis: '45%',
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.control,
    padding: space.sm,
    borderRadius: radius.field,
  },
  icon: { marginHorizontal: space.xs },
  words: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.sm },
  fact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: 8,
    paddingRight: space.lg,
    borderRadius: 28,
    backgroundColor: colors.card,
  },
  disc: { padding: space.sm, borderRadius: radius.pill, backgroundColor: colors.page },
}));
