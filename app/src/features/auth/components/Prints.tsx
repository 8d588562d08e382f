import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { makeStyles, radius } from '@/styles';

/** A shape on a print: a disc unless `square`. Lengths are fractions of the print's width. */
type Shape = [color: string, left: number, top: number, width: number, height: number, square?: true];

interface Print {
  sky: [string, string];
  shapes: Shape[];
  tilt: number;
}

// In drawing order: left, right, then the one in front.
const PRINTS: Print[] = [
  {
    sky: ['#0F5C63', '#5FB8A5'],
    tilt: -1,
    shapes: [
      ['#F6EBD4', 0.12, 0.42, 0.1, 0.5],
      ['#F2B84B', 0.27, 0.22, 0.1, 0.9],
      ['#F6EBD4', 0.42, 0.5, 0.1, 0.34],
      ['#F2B84B', 0.57, 0.34, 0.1, 0.66],
    ],
  },
  {
    sky: ['#F6EBD4', '#F3D9B1'],
    tilt: 1,
    shapes: [
      ['#27408B', 0.3, 0.7, 0.8, 0.7, true],
      ['#E2553D', 0.42, 0.14, 0.46, 0.46],
      ['#F2B84B', 0.62, 0.86, 0.26, 0.26],
    ],
  },
  {
    sky: ['#DD88CF', '#F9C784'],
    tilt: 0,
    shapes: [
      ['#FFF4DC', 0.29, 0.3, 0.42, 0.42],
      ['#9C3F8C', 0.1, 0.74, 1.5, 1.5],
      ['#4B164C', -0.75, 0.84, 1.6, 1.6],
    ],
  },
];

function place([color, left, top, width, height, square]: Shape, unit: number): ViewStyle {
  return {
    position: 'absolute',
    left: left * unit,
    top: top * unit,
    width: width * unit,
    height: height * unit,
    borderRadius: square ? 0 : radius.pill,
    backgroundColor: color,
  };
}

/** Three prints fanned out like a portfolio on a table. */
export function Prints({ height }: { height: number }): ReactElement {
  const styles = useStyles();
  const width = height * 0.64;
  return (
    <View aria-hidden style={[styles.table, { height }]}>
      {PRINTS.map(({ sky, shapes, tilt }) => (
        <LinearGradient
          key={tilt}
          colors={sky}
          style={[
            styles.print,
            { width, height: width * 1.35 },
            {
              transform: [
                { translateX: tilt * width * 0.52 },
                { rotate: `${tilt * 11}deg` },
                { scale: tilt ? 0.86 : 1 },
              ],
            },
          ]}
        >
          {shapes.map((shape, index) => (
            <View key={index} style={place(shape, width)} />
          ))}
        </LinearGradient>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ shadow }) => ({
  table: { alignItems: 'center', justifyContent: 'center' },
  print: { position: 'absolute', overflow: 'hidden', borderRadius: radius.tile, boxShadow: shadow },
}));
