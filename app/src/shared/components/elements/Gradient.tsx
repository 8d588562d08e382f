import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { GradientProps } from './types';

const DIAGONAL = { start: { x: 0, y: 0.2 }, end: { x: 1, y: 1 } };

export function Gradient({ from, to, diagonal, ...box }: GradientProps): ReactElement {
  return <LinearGradient {...box} colors={[from, to]} {...(diagonal && DIAGONAL)} />;
}
