import type { KeyboardEvent } from 'react';

/** React Native for Web lets Space press only buttons, but people expect it of checkboxes, switches and tabs too. */
export function pressOnSpace(press: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || event.repeat) return;
      event.preventDefault();
      press();
    },
  };
}
