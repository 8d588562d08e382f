import fc from 'fast-check';
import { covers, joined, overlap, placeRows, rowsBetween } from './masonry';

const heights = fc.array(fc.integer({ min: 1, max: 600 }), { maxLength: 60 });
const columns = fc.integer({ min: 1, max: 5 });
const SEEDED = { seed: 7 };

test('each row goes under the shortest column, and the left one wins a tie', () => {
  expect(placeRows([300, 100, 200, 50], 2)).toEqual({
    places: [
      { column: 0, top: 0, bottom: 300 },
      { column: 1, top: 0, bottom: 100 },
      { column: 1, top: 100, bottom: 300 },
      { column: 0, top: 300, bottom: 350 },
    ],
    height: 350,
  });
});

test('a further page moves no row', () => {
  fc.assert(
    fc.property(heights, heights, columns, (loaded, next, count) => {
      const { places } = placeRows([...loaded, ...next], count);
      expect(places.slice(0, loaded.length)).toEqual(placeRows(loaded, count).places);
    }),
    SEEDED,
  );
});

test('a span runs from the first row on the screen to the last', () => {
  fc.assert(
    fc.property(heights, columns, fc.integer({ min: -900, max: 6_000 }), (all, count, from) => {
      const { places } = placeRows(all, count);
      const shown = places.flatMap(({ top, bottom }, row) =>
        bottom > from && top < from + 800 ? [row] : [],
      );
      const { first, end } = rowsBetween(places, from, from + 800);
      expect(first === end ? [] : [first, end - 1]).toEqual(shown.length ? [shown[0], shown.at(-1)] : []);
    }),
    SEEDED,
  );
});

test('an overlap has just the rows of both spans, and a join has those of either', () => {
  const span = fc.tuple(fc.nat(20), fc.nat(20)).map(([first, count]) => ({ first, end: first + count }));
  const rowsOf = ({ first, end }) => Array.from({ length: end - first }, (_, turn) => first + turn);
  fc.assert(
    fc.property(span, span, (a, b) => {
      expect(rowsOf(overlap(a, b))).toEqual(rowsOf(a).filter((row) => rowsOf(b).includes(row)));
      expect(covers(joined(a, b), a) && covers(joined(a, b), b)).toBe(true);
    }),
    SEEDED,
  );
});
