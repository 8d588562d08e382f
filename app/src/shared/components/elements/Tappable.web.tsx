import type { MouseEvent, PointerEvent, ReactElement } from 'react';
import { domStyle } from './domStyle.web';
import type { TappableProps } from './types';

const LONG_PRESS_MS = 500;
const ENDS_OF_PRESS = ['pointerup', 'pointercancel', 'pointerleave'];

/** The button whose long press opened a menu, so that letting go of it is no tap. */
let held: Element | undefined;

function watchForLongPress({ currentTarget, button }: PointerEvent, onMenu: () => void): void {
  held = undefined;
  if (button !== 0) return;
  const pressing = new AbortController();
  const timer = setTimeout(() => {
    held = currentTarget;
    onMenu();
  }, LONG_PRESS_MS);
  function end(): void {
    clearTimeout(timer);
    pressing.abort();
  }
  for (const type of ENDS_OF_PRESS) currentTarget.addEventListener(type, end, { signal: pressing.signal });
}

/** A phone's browser would lay its own menu for the picture over ours. */
function keepBrowserMenuFromTouch(event: MouseEvent): void {
  if ((event.nativeEvent as globalThis.PointerEvent).pointerType === 'touch') event.preventDefault();
}

/** A real button: the browser handles its keys, focus and pressed look, with no state to render. */
export function Tappable(props: TappableProps): ReactElement {
  const { label, style, onPress, onMenu, accessibilityHint, disabled, ...rest } = props;
  function press(event: MouseEvent): void {
    event.stopPropagation();
    const isByKey = event.detail === 0;
    if (!disabled && (isByKey || held !== event.currentTarget)) onPress?.();
  }
  return (
    <button
      type="button"
      aria-label={label}
      // The browser's own `disabled` would drop the focus of a button that was just pressed.
      aria-disabled={disabled || undefined}
      tabIndex={disabled ? -1 : undefined}
      onClick={press}
      onPointerDown={onMenu && !disabled ? (event) => watchForLongPress(event, onMenu) : undefined}
      onContextMenu={onMenu && keepBrowserMenuFromTouch}
      {...rest}
      {...domStyle('box', style)}
    />
  );
}
