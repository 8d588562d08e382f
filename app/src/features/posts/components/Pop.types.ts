import type { ReactNode, Ref } from 'react';

export interface PopHandle {
  play(): void;
}

export interface PopProps {
  ref: Ref<PopHandle>;
  children: ReactNode;
}
