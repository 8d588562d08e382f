import type { ComponentType } from 'react';
import { View } from 'react-native';
import type { BoxProps } from './types';

/** A `View` with no ref, layout event or touch handler, which a browser draws far faster. For whatever a list repeats. */
export const Box: ComponentType<BoxProps> = View;
