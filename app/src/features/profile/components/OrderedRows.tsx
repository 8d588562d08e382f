import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { MediaThumbnail } from '@/features/media';
import {
  Icon,
  IconButton,
  showMenu,
  Tappable,
  Text,
  type IconName,
  type MenuAction,
} from '@/shared/components';
import { makeStyles, radius, size, space } from '@/styles';
import { moved } from '../services/order';
import type { Summary } from '../services/summaries';
import { DragList, type DragListProps } from './DragList';

const PICTURE = 44;

interface OrderedRowsProps extends Pick<DragListProps<Summary>, 'header' | 'footer'> {
  rows: Summary[];
  /** Stands in for a row's picture. */
  icon: IconName;
  onReorder: (rows: Summary[]) => void;
  onOpen: (row: Summary) => void;
  actionsOf: (row: Summary) => MenuAction[];
}

/** Rows that move by drag, or by the buttons in each one's menu. */
export function OrderedRows({
  rows,
  icon,
  onReorder,
  onOpen,
  actionsOf,
  ...around
}: OrderedRowsProps): ReactElement {
  const styles = useStyles();
  const hasPictures = rows.some((row) => row.picture);
  const hasSubtitles = rows.some((row) => row.subtitle);

  function move(from: number, to: number): void {
    onReorder(moved(rows, from, to));
    AccessibilityInfo.announceForAccessibility(`Moved to ${to + 1} of ${rows.length}`);
  }

  function openMenu(row: Summary, index: number): void {
    const last = rows.length - 1;
    showMenu(row.title, [
      index > 1 && { label: 'Move to top', icon: 'md:vertical-align-top', onPress: () => move(index, 0) },
      index > 0 && { label: 'Move up', icon: 'arrow-up', onPress: () => move(index, index - 1) },
      index < last && { label: 'Move down', icon: 'arrow-down', onPress: () => move(index, index + 1) },
      index < last - 1 && {
        label: 'Move to bottom',
        icon: 'md:vertical-align-bottom',
        onPress: () => move(index, last),
      },
      ...actionsOf(row),
    ]);
  }

  return (
    <DragList
      {...around}
      items={rows}
      onMove={move}
      renderRow={(row, index, handle) => (
        <View style={styles.row}>
          <Tappable label={`Edit ${row.title}`} onPress={() => onOpen(row)} style={styles.main}>
            {hasPictures && (
              <View style={styles.picture}>
                {row.picture ? (
                  <MediaThumbnail media={row.picture} width={PICTURE} height={PICTURE} />
                ) : (
                  <Icon name={icon} size={20} color="brand" />
                )}
              </View>
            )}
            <View style={styles.words}>
              <Text weight="semibold" numberOfLines={1}>
                {row.title}
              </Text>
              {hasSubtitles && (
                <Text variant="detail" color="secondary" numberOfLines={1}>
                  {row.subtitle || '\u00a0'}
                </Text>
              )}
            </View>
          </Tappable>
          <IconButton
            icon="ellipsis-horizontal"
            size={20}
            color="secondary"
            label={`More for ${row.title}`}
            onPress={() => openMenu(row, index)}
          />
          {handle}
        </View>
      )}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.target,
    padding: space.sm,
    paddingRight: 0,
  },
  picture: {
    width: PICTURE,
    height: PICTURE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.small,
    backgroundColor: colors.page,
  },
  words: { flex: 1, paddingLeft: space.xs },
}));
