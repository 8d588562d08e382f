export interface Place {
  column: number;
  top: number;
  bottom: number;
}

/** The rows from `first` up to, and not including, `end`. */
export interface Span {
  first: number;
  end: number;
}

/** Puts each row at the foot of the column that is shortest so far. */
export function placeRows(heights: number[], columns: number): { places: Place[]; height: number } {
  const feet = new Array<number>(columns).fill(0);
  const places = heights.map((height) => {
    const top = Math.min(...feet);
    const column = feet.indexOf(top);
    feet[column] = top + height;
    return { column, top, bottom: top + height };
  });
  return { places, height: Math.max(...feet) };
}

/** The shortest span with every row that lies partly between two heights. */
export function rowsBetween(places: Place[], from: number, to: number): Span {
  const end = places.findLastIndex(({ top }) => top < to) + 1;
  const first = places.findIndex(({ bottom }) => bottom > from);
  return { first: first < 0 ? end : Math.min(first, end), end };
}

export function overlap(a: Span, b: Span): Span {
  const first = Math.max(a.first, b.first);
  return { first, end: Math.max(first, Math.min(a.end, b.end)) };
}

/** Both spans, and every row between them. */
export function joined(a: Span, b: Span): Span {
  return { first: Math.min(a.first, b.first), end: Math.max(a.end, b.end) };
}

export function covers(outer: Span, inner: Span): boolean {
  return inner.first === inner.end || (outer.first <= inner.first && inner.end <= outer.end);
}
