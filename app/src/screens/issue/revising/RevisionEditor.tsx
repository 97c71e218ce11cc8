import { rulesForRevising } from '@einvoice/core/invoices/delivery';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { LeaveGuard } from '../../../components/form/LeaveGuard';
import { useTexts } from '../../../i18n';
import { Loading, Notice } from '../../../ui';
import { OwnSaleRules, useNewSaleForm, useSaleRules } from '../form';
import { useMenuAwaited } from '../menu/steady-menu';
import { SaleLayout } from '../SaleLayout';
import { newTill, OwnTill } from '../till';
import { requestOf, valuesWithBuyer, type SaleValues } from '../values';
import type { Revision } from './revision';
import { RevisionCheckout } from './RevisionCheckout';
import { revisionTexts } from './texts';

const asSent = (values: SaleValues): string => JSON.stringify(requestOf(values));

/**
 * Its values live and end with its screen. It has an empty till of its own, so a sale in hand
 * that awaits its reply does not freeze it.
 */
export function RevisionEditor(revision: Revision): ReactNode {
  const [till] = useState(newTill);
  return (
    <OwnSaleRules value={rulesForRevising(revision.current, useSaleRules())}>
      <OwnTill value={till}>
        <Editor {...revision} />
      </OwnTill>
    </OwnSaleRules>
  );
}

function Editor(revision: Revision): ReactNode {
  const t = useTexts(revisionTexts);
  const { current, title, explanation } = revision;
  const focused = useIsFocused();
  const menuAwaited = useMenuAwaited();
  const form = useNewSaleForm(() => valuesWithBuyer(current));
  const [opening] = useState(() => asSent(form.getValues()));
  const edited = useWatch({
    control: form.control,
    compute: (values: SaleValues) => asSent(values) !== opening,
  });
  const [saved, setSaved] = useState(false);

  return (
    <>
      {menuAwaited && <Loading />}
      {focused && !menuAwaited && (
        <SaleLayout
          form={form}
          title={title}
          subtitle={t.notANewSale}
          notice={<Notice tone="warn" text={explanation} />}
          replaced={current}
          footer={<RevisionCheckout revision={revision} onSaved={() => setSaved(true)} />}
        />
      )}
      <LeaveGuard title={title} unsaved={edited} finished={saved} />
    </>
  );
}
