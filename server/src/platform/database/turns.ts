/** A first-in, first-out mutex. */
export class Turns {
  #taken = false;
  readonly #waiting: (() => void)[] = [];

  /** Calls `start` when its turn comes: at once if nobody holds the turn. `start` must lead to `release`. */
  take(start: () => void): void {
    if (this.#taken) {
      this.#waiting.push(start);
      return;
    }
    this.#taken = true;
    start();
  }

  release(): void {
    const next = this.#waiting.shift();
    if (next) queueMicrotask(next);
    else this.#taken = false;
  }
}
