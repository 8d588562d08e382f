import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/shared/components';
import { size, space } from '@/styles';
import { usesMouse } from '../device/pointer';

interface PagerArrowsProps {
  index: number;
  count: number;
  onTurn: (pages: number) => void;
}

/** For a mouse, which cannot swipe. */
export function PagerArrows({ index, count, onTurn }: PagerArrowsProps): ReactElement | null {
  if (!usesMouse) return null;
  const look = { color: 'onPicture', background: 'scrim' } as const;
  return (
    <>
      {index > 0 && (
        <IconButton
          {...look}
          icon="md:chevron-left"
          label="Previous"
          onPress={() => onTurn(-1)}
          style={styles.left}
        />
      )}
      {index < count - 1 && (
        <IconButton
          {...look}
          icon="md:chevron-right"
          label="Next"
          onPress={() => onTurn(1)}
          style={styles.right}
        />
      )}
    </>
  );
}

const middle = { position: 'absolute', top: '50%', marginTop: -size.target / 2 } as const;
const styles = StyleSheet.create({
  left: { ...middle, left: space.sm },
  right: { ...middle, right: space.sm },
});
