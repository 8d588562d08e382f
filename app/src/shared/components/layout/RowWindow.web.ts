import { startTransition } from 'react';
import { Dimensions } from 'react-native';
import { SCREENS_BEFORE_END } from './ListView.types';
import { covers, joined, overlap, placeRows, rowsBetween, type Place, type Span } from './masonry';

/** Rows are shown this far beyond the screen: more in the direction of travel. */
const AHEAD = 700;
const BEHIND = 250;
/** Beyond those, rows are drawn hidden and later shown together, since one layout and paint then serves them all. */
const IN_RESERVE = 1_700;
const FIRST_GUESS = 220;
const WHOLE_BOX = { box: 'border-box' } as const;

export const NO_ROWS: Span = { first: 0, end: 0 };

interface ListParts {
  scroller: HTMLElement;
  header: HTMLElement;
  rows: HTMLElement;
}

interface ListContents {
  keys: string[];
  columns: number;
  /** The rows that are in the page now. */
  drawn: Span;
  onEndReached: () => void;
}

/**
 * Decides which rows a browser's list draws, and puts each in its place. Rows beyond the screen are drawn in a
 * transition, which gives way to each frame.
 */
export class RowWindow {
  private readonly observer = new ResizeObserver((changes) => {
    // It also reports each hidden row, as having no width.
    if (changes.some(({ contentRect }) => contentRect.width > 0)) this.measure();
  });
  /** A row that was never drawn has a guess. */
  private readonly heights = new Map<string, number>();
  private guess = FIRST_GUESS;
  private parts?: ListParts;
  private contents: ListContents = { keys: [], columns: 1, drawn: NO_ROWS, onEndReached: () => undefined };
  private places: Place[] = [];
  private height = 0;
  private shownHeight = 0;
  private asked = NO_ROWS;
  private shown = NO_ROWS;
  private endReachedOf?: string[];
  private screenHeight = Dimensions.get('window').height;
  private offset = 0;
  private isGoingUp = false;
  rowsTop = 0;

  constructor(private readonly draw: (span: Span) => void) {}

  attach(parts: ListParts): () => void {
    this.parts = parts;
    for (const part of [parts.scroller, parts.header]) this.observer.observe(part, WHOLE_BOX);
    return () => this.observer.disconnect();
  }

  /** A row's `ref`. */
  readonly watchRow = (row: HTMLDivElement): (() => void) => {
    this.observer.observe(row, WHOLE_BOX);
    return () => {
      this.observer.unobserve(row);
      this.takeFocusFrom(row);
    };
  };

  /** Call it after each render. */
  update(contents: ListContents): void {
    const last = this.contents;
    this.contents = contents;
    const inPage = overlap(contents.drawn, { first: 0, end: contents.keys.length });
    this.shown = overlap(this.shown, inPage);
    if (contents.keys !== last.keys || contents.columns !== last.columns) {
      this.rearrange(last.keys);
      if (this.parts?.rows.firstChild) this.measure();
    }
    this.chooseRows();
  }

  /** Never gliding: it would pass rows that have not been measured, and the first correction would stop it. */
  jumpTo(offset: number): void {
    if (!this.parts) return;
    this.parts.scroller.scrollTop = offset;
    this.scrolledTo(this.parts.scroller.scrollTop);
  }

  scrolledTo(offset: number): void {
    this.isGoingUp = offset < this.offset;
    this.offset = offset;
    this.chooseRows();
  }

  /** Call it as Tab is pressed on the list itself, which would otherwise lead to its header, at the top. */
  focusRowOnScreen(): void {
    if (this.offset <= this.rowsTop) return;
    const row = this.parts?.rows.children[this.rowsNear(0, 0).first - this.contents.drawn.first];
    if (!(row instanceof HTMLElement)) return;
    row.tabIndex = -1;
    row.focus({ preventScroll: true });
    row.addEventListener('blur', () => row.removeAttribute('tabindex'), { once: true });
  }

  /** Otherwise the focus would leave with the row, and the keys would stop scrolling. */
  private takeFocusFrom(row: HTMLElement): void {
    if (row.contains(document.activeElement)) this.parts?.scroller.focus({ preventScroll: true });
  }

  private measure(): void {
    // Everything in a screen that is put away measures nothing.
    if (!this.parts?.scroller.clientHeight) return;
    const { scroller, rows } = this.parts;
    const { keys, drawn } = this.contents;
    this.screenHeight = scroller.clientHeight;
    this.rowsTop = rows.offsetTop;
    this.offset = scroller.scrollTop;

    let hasChanged = false;
    keys.slice(this.shown.first, this.shown.end).forEach((key, turn) => {
      this.guess = (rows.children[this.shown.first - drawn.first + turn] as HTMLElement).offsetHeight;
      hasChanged ||= this.guess !== this.heights.get(key);
      this.heights.set(key, this.guess);
    });
    if (hasChanged) this.rearrange(keys);
    this.chooseRows();
  }

  /** Rows that arrive, leave or change height above the screen must not move what is being read. At the top they may. */
  private rearrange(placedKeys: string[]): void {
    const { first } = this.rowsNear(0, 0);
    const before = this.offset > this.rowsTop ? this.places[first] : undefined;
    this.arrange();
    this.position();
    const { keys } = this.contents;
    // If the first row on the screen has left, the next that stayed takes its place.
    const kept = placedKeys.slice(first).find((key) => keys.includes(key));
    const after = this.places[keys.indexOf(kept ?? '')];
    if (this.parts && before && after && after.top !== before.top)
      this.parts.scroller.scrollTop = this.offset += after.top - before.top;
  }

  private arrange(): void {
    const { keys, columns } = this.contents;
    const heights = keys.map((key) => {
      if (!this.heights.has(key)) this.heights.set(key, this.guess);
      return this.heights.get(key) ?? 0;
    });
    ({ places: this.places, height: this.height } = placeRows(heights, columns));
  }

  private position(): void {
    if (!this.parts) return;
    const { drawn, columns } = this.contents;
    const { rows } = this.parts;
    // A new height costs a second layout, so in the middle of the list it may be out by a screen.
    const isExact =
      Math.abs(this.height - this.shownHeight) > this.screenHeight ||
      this.shown.first === 0 ||
      this.shown.end >= this.places.length;
    if (isExact) rows.style.height = `${(this.shownHeight = this.height)}px`;
    this.places.slice(drawn.first, drawn.end).forEach(({ top, column }, turn) => {
      const row = rows.children[turn] as HTMLElement;
      const isShown = this.shown.first <= drawn.first + turn && drawn.first + turn < this.shown.end;
      if (!isShown) this.takeFocusFrom(row);
      Object.assign(row.style, {
        display: isShown ? 'flex' : '',
        top: `${top}px`,
        left: `${(100 * column) / columns}%`,
      });
    });
  }

  private rowsNear(above: number, below: number): Span {
    const top = this.offset - this.rowsTop;
    return rowsBetween(this.places, top - above, top + this.screenHeight + below);
  }

  private rowsOnTheWay(ahead: number): Span {
    return this.isGoingUp ? this.rowsNear(ahead, BEHIND) : this.rowsNear(BEHIND, ahead);
  }

  /** It grows as the reader leaves the top, so that a list that is only glanced at has none. */
  private get reserve(): number {
    return Math.max(0, Math.min(this.offset, IN_RESERVE));
  }

  private chooseRows(): void {
    this.showRows();
    this.drawRows();
    this.watchForEnd();
  }

  private showRows(): void {
    const { drawn } = this.contents;
    if (covers(this.shown, overlap(drawn, this.rowsOnTheWay(AHEAD)))) return;
    this.shown = overlap(drawn, this.rowsOnTheWay(AHEAD + this.reserve));
    this.position();
    // The observer reports too late to keep a new row from counting as a layout shift.
    this.measure();
  }

  private ask(span: Span): void {
    this.asked = span;
    this.draw(span);
  }

  private drawRows(): void {
    const { drawn } = this.contents;
    const onScreen = this.rowsNear(0, 0);
    const wanted = this.rowsOnTheWay(AHEAD + this.reserve);
    if (!covers(drawn, onScreen)) {
      // What is on the screen cannot wait. Drawn rows that are still near it stay.
      this.ask(overlap(this.rowsOnTheWay(AHEAD), joined(onScreen, drawn)));
    } else if (!covers(this.asked, wanted)) {
      // Shown rows stay until the next are shown, since taking one away also costs a layout and a paint.
      const most = this.rowsNear(AHEAD + IN_RESERVE, AHEAD + IN_RESERVE);
      startTransition(() => this.ask(overlap(most, joined(wanted, this.shown))));
    }
  }

  private watchForEnd(): void {
    const { keys, onEndReached } = this.contents;
    const left = this.rowsTop + this.height - this.offset - this.screenHeight;
    // Until the reader scrolls, a second page would only compete with the first one's pictures.
    const screens = this.offset > 0 ? SCREENS_BEFORE_END : 0;
    if (left > screens * this.screenHeight + this.reserve || this.endReachedOf === keys) return;
    this.endReachedOf = keys;
    onEndReached();
  }
}
