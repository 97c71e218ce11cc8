import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../i18n';
import { KeyCatcher } from '../../keyboard/relays';
import { useKeyboardScanner } from '../../keyboard/scanner';
import type { ScreenProps } from '../../navigation/routes';
import { useCan } from '../../queries/health';
import { Button, DOUBLE_TAP_MS, toast, type TappableRef } from '../../ui';
import { useCounterKeys } from './counter-keys';
import { detailTexts } from './detail-texts';
import { InvoiceDetail } from './InvoiceDetail';

export function InvoiceScreen({ route, navigation }: ScreenProps<'Invoice'>): ReactNode {
  const t = useTexts(detailTexts);
  const { id } = route.params;
  const issued = useCan('cashier') && route.params.issued;
  const startSale = (): void => navigation.popTo('Issue');
  const takeCode = useCounterKeys({
    startSale,
    openInvoice: (found) => navigation.replace('Invoice', { id: found }),
  });
  useKeyboardScanner({
    snapshot: () => null,
    // No code is left to count as typing, since its Enter would press the focused button.
    onCode(code) {
      if (!takeCode(code)) toast(t.unknownCode);
      return true;
    },
  });

  return (
    <>
      <KeyCatcher />
      <InvoiceDetail key={id} id={id} nextSale={issued && <NextSaleButton onPress={startSale} />} />
    </>
  );
}

function NextSaleButton({ onPress }: { onPress: () => void }): ReactNode {
  const t = useTexts(detailTexts);
  const button = useRef<TappableRef>(null);
  // It appears where Submit was, and an impatient tap or Enter must not skip the result.
  const [tappable, setTappable] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => {
      setTappable(true);
      button.current?.focus();
    }, DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={{ flexGrow: 1, pointerEvents: tappable ? 'auto' : 'none' }}>
      <Button ref={button} kind="main" icon={ArrowRight} label={t.nextSale} onPress={onPress} />
    </View>
  );
}
