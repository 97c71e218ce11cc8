import type { Customer } from '@einvoice/core/api/customer';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useTexts } from '../../../i18n';
import { useSettled } from '../../../keyboard/settled';
import { useCustomerMatches } from '../../../queries/customers';
import { Figure, ListRow, Ruled, useColors } from '../../../ui';
import { InView } from '../../../ui/InView';
import type { Draft } from '../draft';
import { applyEdit, useSaleForm } from '../form';
import { texts } from '../texts';
import { pickCustomer, taxIdOf } from './filling';

const typedName = ({ buyerName, filled }: Draft): string =>
  buyerName === filled?.buyerName ? '' : buyerName.trim();

/** The customers whose names hold what is being typed as the buyer's. */
export function CustomerMatches(): ReactNode {
  const t = useTexts(texts);
  const colors = useColors();
  const form = useSaleForm();
  const typed = useWatch({ compute: typedName });
  const taxId = useWatch({ compute: taxIdOf });
  const { data } = useCustomerMatches(useSettled(typed));
  const others = data?.filter((customer) => customer.taxId !== taxId);
  if (!typed || !others?.length) return null;

  const pick = (customer: Customer): void =>
    applyEdit(form, pickCustomer(form.getValues(), customer));

  return (
    <View
      role="group"
      aria-label={t.customers}
      style={{ borderWidth: 1, borderColor: colors.outline }}
    >
      <Ruled>
        {others.map((customer, index) => (
          // Above a phone's keyboard there is room for the field and the first of them.
          <InView key={customer.taxId} cue={index === 0}>
            <ListRow
              title={customer.name ?? undefined}
              trailing={<Figure color="faded">{customer.taxId}</Figure>}
              onPress={() => pick(customer)}
            />
          </InView>
        ))}
      </Ruled>
    </View>
  );
}
