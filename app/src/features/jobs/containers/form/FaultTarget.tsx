import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';

export interface Fault {
  /** The form's name for the field. */
  field: string;
}

interface Scrolling {
  /** The first fault of the last try at sending. Each try makes a new object. */
  fault: Fault | null;
  scrollTo: (view: View) => void;
}

export const FaultScroller = createContext<Scrolling>({ fault: null, scrollTo: () => undefined });

/** A text field at fault comes into view by taking the focus. A picker cannot, so it goes inside one of these. */
export function FaultTarget({ fields, children }: { fields: string[]; children: ReactNode }): ReactElement {
  const { fault, scrollTo } = use(FaultScroller);
  const view = useRef<View>(null);
  const ownFault = fields.some((field) => fault?.field.startsWith(field)) ? fault : null;
  const { getFieldState } = useFormContext();
  const show = useEffectEvent(({ field }: Fault) => {
    if (view.current && getFieldState(field).invalid) scrollTo(view.current);
  });
  useEffect(() => {
    if (ownFault) show(ownFault);
  }, [ownFault]);
  return <View ref={view}>{children}</View>;
}
