import type { Customer } from '@einvoice/core/api/customer';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useTexts } from '../../../i18n';
import { terms } from '../../../i18n/terms';
import { useShortcut } from '../../../keyboard/keys';
import { useSettled } from '../../../keyboard/settled';
import { useCustomerMatches } from '../../../queries/customers';
import { useDevice } from '../../../state';
import { Figure, ListRow, Ruled, useColors } from '../../../ui';
import { InView } from '../../../ui/InView';
import type { SaleValues } from '../values';
import { SaleField } from '../fields';
import { applyEdit, useSaleForm } from '../form';
import { texts } from '../texts';
import { pickCustomer, taxIdOf } from './filling';

const typedName = ({ buyerName, filled }: SaleValues): string =>
  buyerName === filled?.buyerName ? '' : buyerName.trim();

/** The buyer's name, over the customers whose names hold what is being typed. */
export function NameField({ onDone }: { onDone: () => void }): ReactNode {
  const t = useTexts(texts);
  const term = useTexts(terms);
  const form = useSaleForm();
  const { hasScreenKeyboard } = useDevice();
  const typed = useWatch({ compute: typedName });
  const taxId = useWatch({ compute: taxIdOf });
  const asked = useSettled(typed);
  const { data = [], isPlaceholderData } = useCustomerMatches(asked);
  const [reached, setReached] = useState<Customer>();

  const matches = typed ? data.filter((customer) => customer.taxId !== taxId) : [];
  const answered = asked === typed && !isPlaceholderData;
  // Beside a tax ID, the name may be a new customer's that is only like another's.
  const onlyMatch = answered && !taxId && matches.length === 1 ? matches[0] : undefined;
  const marked = matches.find((customer) => customer === reached) ?? onlyMatch;

  function pick(customer: Customer): void {
    applyEdit(form, pickCustomer(form.getValues(), customer));
    setReached(undefined);
    if (!hasScreenKeyboard) form.setFocus('buyerName');
  }

  function enter(): void {
    if (marked) pick(marked);
    else if (taxId) onDone();
    else if (answered && matches.length > 0) setReached(matches[0]);
    else if (answered) form.setFocus('buyerTaxId');
  }

  return (
    <>
      <SaleField
        name="buyerName"
        label={term.buyerName}
        placeholder={t.findsCustomers}
        onSubmitEditing={enter}
      />
      {matches.length > 0 && (
        <Matches matches={matches} marked={marked} onMark={setReached} onPick={pick} />
      )}
    </>
  );
}

interface MatchesProps {
  matches: Customer[];
  /** The one that Enter picks. */
  marked: Customer | undefined;
  onMark: (customer: Customer | undefined) => void;
  onPick: (customer: Customer) => void;
}

function Matches({ matches, marked, onMark, onPick }: MatchesProps): ReactNode {
  const t = useTexts(texts);
  const colors = useColors();
  const place = marked ? matches.indexOf(marked) : -1;
  useShortcut('ArrowDown', () => onMark(matches[place + 1] ?? marked));
  useShortcut('ArrowUp', () => onMark(matches[place - 1]));
  return (
    <View
      role="group"
      aria-label={t.customers}
      style={{ borderWidth: 1, borderColor: colors.outline }}
    >
      <Ruled>
        {matches.map((customer) => (
          // Above a phone's keyboard there is room for the field and one of them.
          <InView key={customer.taxId} cue={customer === (marked ?? matches[0])}>
            <ListRow
              title={customer.name ?? undefined}
              trailing={<Figure color="faded">{customer.taxId}</Figure>}
              selected={customer === marked}
              onPress={() => onPick(customer)}
            />
          </InView>
        ))}
      </Ruled>
    </View>
  );
}
