import type { ReactElement } from 'react';
import { Box, IconButton, useBottomClearance } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { makeStyles, size, space } from '@/styles';

const SIDE = 56;

/** Floats over a feed. It goes before the list, so that the keyboard reaches it first. */
export function ComposeButton(): ReactElement {
  const styles = useStyles();
  const bottom = useBottomClearance() + space.sm;
  return (
    <IconButton
      icon="md:add"
      label="New post"
      size={28}
      background="brand"
      color="onBrand"
      onPress={() => openScreen('Composer')}
      style={[styles.button, { bottom }]}
    />
  );
}

/** A list's footer, which lets its last post scroll clear of the button. */
export function RoomForComposeButton(): ReactElement {
  return <Box style={useStyles().room} />;
}

const useStyles = makeStyles(({ shadow }) => ({
  button: {
    position: 'absolute',
    zIndex: 1,
    // Every card's menu and bookmark pass to the right of it.
    right: size.target + space.xs,
    width: SIDE,
    height: SIDE,
    boxShadow: shadow,
  },
  room: { height: SIDE },
}));
