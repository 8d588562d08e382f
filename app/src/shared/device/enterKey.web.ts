import type { TextInputProps } from 'react-native';

/** Safari ends a composition before the Enter that confirms it, and marks that Enter with this code. */
const COMPOSING_KEY_CODE = 229;

/** Enter sends, unless it comes with Shift or confirms composed input such as Japanese. */
export function sendOnEnter(send: () => void): TextInputProps['onKeyPress'] {
  return (event) => {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === COMPOSING_KEY_CODE) return;
    event.preventDefault();
    send();
  };
}
