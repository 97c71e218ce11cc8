import type { Product } from '@einvoice/core/api/product';
import { createContext, useEffect, useState } from 'react';
import { useMenu } from '../../../queries/products';
import type { SaleForm } from '../form';
import { isBlank } from '../line-values';

const NO_MENU: Product[] = [];

/** How long the first form waits to learn whether the shop has a menu. */
const PATIENCE_MS = 2_000;

/** The menu as its buttons show it. */
export const ShownMenu = createContext(NO_MENU);

/** Spares the cashier a form that changes its shape as soon as it has opened. */
export function useMenuAwaited(): boolean {
  const { isFetched } = useMenu();
  const [givenUp, setGivenUp] = useState(false);
  useEffect(() => {
    if (isFetched) return;
    const timer = setTimeout(() => setGivenUp(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [isFetched]);
  return !isFetched && !givenUp;
}

/** A change that comes in mid-sale waits for the next form, so no button moves under a finger. */
export function useSteadyMenu(form: SaleForm): Product[] {
  const latest = useMenu().data ?? NO_MENU;
  const [menu, setMenu] = useState({ latest, shown: latest });
  if (menu.latest !== latest) {
    setMenu({ latest, shown: form.getValues('items').every(isBlank) ? latest : menu.shown });
  }
  return menu.shown;
}
