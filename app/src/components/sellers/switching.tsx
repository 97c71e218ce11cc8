import { useState, type ReactNode } from 'react';
import { CommonActions } from '@react-navigation/native';
import { useAppNavigation, type Place } from '../../navigation/routes';
import { useHealth } from '../../queries/health';
import { useDevice } from '../../state';
import { showSeller } from '../../state/switching';
import { DiscardDialog } from '../form/DiscardDialog';
import { unsavedTitle } from '../form/unsaved';

interface Switching {
  /** Opens a screen of any seller, the present one included. */
  open: (taxId: string, place: Place) => void;
  /** To be rendered. It asks before a switch closes a form that is not saved. */
  question: ReactNode;
}

export function useSwitching(): Switching {
  const device = useDevice();
  const navigation = useAppNavigation();
  const { sellerTaxId } = useHealth();
  const [asked, setAsked] = useState<{ title: string; onDiscard: () => void } | null>(null);

  function open(taxId: string, place: Place): void {
    if (taxId === sellerTaxId) {
      return navigation.dispatch(CommonActions.navigate(place.name, place.params, { pop: true }));
    }
    function leave(): void {
      device.addresses?.push();
      showSeller(device, taxId, place);
    }
    const title = unsavedTitle();
    if (title) setAsked({ title, onDiscard: leave });
    else leave();
  }

  return { open, question: asked && <DiscardDialog {...asked} onKeep={() => setAsked(null)} /> };
}
