/** A phone's own accessibility layer activates every kind of control. */
export function pressOnSpace(_press: () => void): object {
  return {};
}
