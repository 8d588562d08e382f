import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';

interface DomStyle {
  className: string;
  style: CSSProperties | undefined;
}

/** The styles seen so far, as a tree with one step for each style in a list. */
interface Step {
  next?: WeakMap<object, Step>;
  resolved?: DomStyle;
}

/** In React Native for Web, `StyleSheet` is also the function that turns styles into classes and inline rules. */
const resolve = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | null];

const roots: Record<Kind, Step> = { box: {}, letters: {}, picture: {} };
type Kind = 'box' | 'letters' | 'picture';

function follow(step: Step, style: unknown): Step {
  if (Array.isArray(style)) return style.reduce(follow, step);
  if (!style) return step;
  step.next ??= new WeakMap();
  const known = step.next.get(style);
  if (known) return known;
  const fresh = {};
  step.next.set(style, fresh);
  return fresh;
}

/** An element's `className` and `style`, worked out once for each list of styles. `index.html` has each kind's defaults. */
export function domStyle(kind: Kind, style: unknown): DomStyle {
  const step = follow(roots[kind], style);
  if (!step.resolved) {
    const [classes, inline] = resolve([style]);
    step.resolved = { className: `${kind} ${classes}`, style: inline ?? undefined };
  }
  return step.resolved;
}
