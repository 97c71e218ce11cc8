import { PAYMENTS, type Payment } from '@einvoice/core/api/invoice';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { terms } from '../../i18n/terms';
import { useAction } from '../../queries/action';
import { useDrawer } from '../../queries/drawer';
import { useHealth } from '../../queries/health';
import { savePreferences, usePreferences } from '../../state';
import { useSaveEquipment } from '../../state/equipment';
import { Card, ErrorNotice, optionsOf, Segmented, Select, SwitchRow } from '../../ui';
import { texts } from './texts';

export function PaymentCard(): ReactNode {
  const t = useTexts(texts);
  const { payments } = useTexts(terms);
  const { asksPayment, usualPayment } = usePreferences();
  const drawer = useDrawer();
  const { printers } = useHealth().features;
  const save = useAction(savePreferences);
  const saveEquipment = useSaveEquipment();
  const chooseDrawer = useAction(async (chosen: string | null) => {
    const saved = saveEquipment({ drawer: chosen });
    // A drawer needs to know which sales are cash.
    await Promise.all([saved, chosen !== null && savePreferences({ asksPayment: true })]);
  });
  return (
    <Card title={t.payments}>
      <SwitchRow
        label={t.asksPayment}
        hint={t.asksPaymentHint}
        value={asksPayment}
        onChange={(chosen) => save.run({ asksPayment: chosen })}
      />
      {asksPayment && (
        <Segmented<Payment | null>
          label={t.usualPayment}
          options={[...optionsOf(PAYMENTS, payments), { value: null, label: payments.none }]}
          value={usualPayment}
          onChange={(chosen) => save.run({ usualPayment: chosen })}
        />
      )}
      {printers.length > 0 && (
        <Select
          label={t.drawer}
          options={[
            { value: null, label: t.noDrawer },
            ...printers.map((name) => ({ value: name, label: name })),
          ]}
          value={drawer}
          onChange={chooseDrawer.run}
          hint={t.drawerHint}
        />
      )}
      <ErrorNotice error={save.error ?? chooseDrawer.error} />
    </Card>
  );
}
