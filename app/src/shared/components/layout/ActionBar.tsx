import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { makeStyles, space } from '@/styles';
import { Box } from '../elements/Box';
import { useBottomClearance } from './clearance';

/** A row of controls at the foot of a screen or sheet, which wraps under large text. Give `grow` to the buttons that should fill it. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomClearance(), space.sm);
  return <Box style={[styles.bar, { paddingBottom }]}>{children}</Box>;
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.sm,
    paddingHorizontal: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.field,
  },
}));
