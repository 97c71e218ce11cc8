import { createContext, type ReactNode, type Ref } from 'react';
import type { TappableRef } from '../../ui';

interface Place {
  /** Stands at the checkout's top. */
  bar?: ReactNode;
  /** On a phone, or in the column beside the menu. */
  narrow?: boolean;
  submitRef?: Ref<TappableRef>;
  /** Moves the focus to Submit. */
  toSubmit?: () => void;
}

/** What the layout tells its checkout. */
export const CheckoutPlace = createContext<Place>({});
