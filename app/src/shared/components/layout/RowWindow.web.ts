import { startTransition } from 'react';
import { Dimensions } from 'react-native';
import { SCREENS_BEFORE_END } from './ListView.types';
import { covers, placeRows, rowsBetween, type Place, type Span } from './masonry';

/** Rows are drawn this far beyond the screen: more in the direction of travel. */
const AHEAD = 700;
const BEHIND = 250;
const FIRST_GUESS = 220;

export const NO_ROWS: Span = { first: 0, end: 0 };

export interface ListParts {
  scroller: HTMLElement;
  header: HTMLElement;
  rows: HTMLElement;
}

export interface ListContents {
  keys: string[];
  columns: number;
  /** The rows that are in the page now. */
  drawn: Span;
  onEndReached: () => void;
}

/**
 * Decides which rows a browser's list draws, and puts each in its place. Sizes come only from a `ResizeObserver`, so it
 * never forces a layout, and rows beyond the screen are drawn in a transition, which gives way to each frame.
 */
export class RowWindow {
  private readonly observer = new ResizeObserver((entries) => this.measure(entries));
  /** A row that was never drawn has a guess. */
  private readonly heights = new Map<string, number>();
  private guess = FIRST_GUESS;
  private parts?: ListParts;
  private contents: ListContents = { keys: [], columns: 1, drawn: NO_ROWS, onEndReached: () => undefined };
  private places: Place[] = [];
  private height = 0;
  private shownHeight = 0;
  private asked = NO_ROWS;
  private endReachedOf?: string[];
  private screenHeight = Dimensions.get('window').height;
  private offset = 0;
  private isGoingUp = false;
  rowsTop = 0;

  constructor(private readonly draw: (span: Span) => void) {}

  attach(parts: ListParts): () => void {
    this.parts = parts;
    const stops = [parts.scroller, parts.header].map(this.observe);
    return () => stops.forEach((stop) => stop());
  }

  readonly observe = (element: HTMLElement): (() => void) => {
    this.observer.observe(element, { box: 'border-box' });
    return () => this.observer.unobserve(element);
  };

  /** Call it after each render. */
  update(contents: ListContents): void {
    const hasChanged = contents.keys !== this.contents.keys || contents.columns !== this.contents.columns;
    this.contents = contents;
    if (hasChanged) this.arrange();
    this.position();
    this.chooseRows();
  }

  scrolledTo(offset: number): void {
    this.isGoingUp = offset < this.offset;
    this.offset = offset;
    this.chooseRows();
  }

  private measure(entries: ResizeObserverEntry[]): void {
    // Everything in a screen that is put away measures nothing.
    if (!this.parts?.scroller.clientHeight) return;
    const { scroller, rows } = this.parts;
    this.screenHeight = scroller.clientHeight;
    this.rowsTop = rows.offsetTop;
    this.offset = scroller.scrollTop;
    for (const { target, borderBoxSize } of entries) {
      const { row } = (target as HTMLElement).dataset;
      if (row === undefined || !borderBoxSize[0]) continue;
      this.guess = Math.ceil(borderBoxSize[0].blockSize);
      this.heights.set(row, this.guess);
    }

    // A row above the screen that proves taller or shorter must not move what is being read.
    const { first } = this.rowsNear(0, 0);
    const before = this.places[first]?.top ?? 0;
    this.arrange();
    this.position();
    const shift = (this.places[first]?.top ?? 0) - before;
    if (shift !== 0) scroller.scrollTop = this.offset += shift;
    this.chooseRows();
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
      drawn.first === 0 ||
      drawn.end >= this.places.length;
    if (isExact) rows.style.height = `${(this.shownHeight = this.height)}px`;
    this.places.slice(drawn.first, drawn.end).forEach(({ top, column }, turn) => {
      const { style } = rows.children[turn] as HTMLElement;
      style.top = `${top}px`;
      style.left = `${(100 * column) / columns}%`;
    });
  }

  private rowsNear(above: number, below: number): Span {
    const top = this.offset - this.rowsTop;
    return rowsBetween(this.places, top - above, top + this.screenHeight + below);
  }

  private chooseRows(): void {
    const { keys, drawn, onEndReached } = this.contents;
    const onScreen = this.rowsNear(0, 0);
    const near = this.isGoingUp ? this.rowsNear(AHEAD, BEHIND) : this.rowsNear(BEHIND, AHEAD);
    if (!covers(drawn, onScreen)) this.draw((this.asked = onScreen));
    else if (!covers(this.asked, near)) startTransition(() => this.draw((this.asked = near)));

    const left = this.rowsTop + this.height - this.offset - this.screenHeight;
    if (left > SCREENS_BEFORE_END * this.screenHeight || this.endReachedOf === keys) return;
    this.endReachedOf = keys;
    onEndReached();
  }
}
