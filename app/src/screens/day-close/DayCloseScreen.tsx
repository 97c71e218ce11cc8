import { closeOfTill } from '@einvoice/core/takings';
import { isDate } from '@einvoice/core/time';
import type { ReactNode } from 'react';
import { DayPicker } from '../../components/days/DayPicker';
import { PrintSlip } from '../../components/PrintSlip';
import { Screen } from '../../components/Screen';
import { useTexts, useWords } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useToday } from '../../queries/health';
import { takingsSlip } from '../../queries/slips';
import { useTakings } from '../../queries/takings';
import { Card, Figure, formatMoney, ListRow, Loaded, Select } from '../../ui';
import { EarlierVoidsCard, PaymentsCard, Summary } from './Figures';
import { texts } from './texts';

export function DayCloseScreen({ route, navigation }: ScreenProps<'DayClose'>): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const today = useToday();
  const { date: asked = '', till } = route.params ?? {};
  const date = isDate(asked) ? asked : today;
  const query = useTakings(date);
  const chooseTill = (till: string | undefined): void => navigation.setParams({ till });
  const seeInvoices = (): void =>
    navigation.navigate('Invoices', { from: date, to: date, issuedBy: till }, { pop: true });

  return (
    <Screen
      title={words.destination.DayClose}
      width="narrow"
      onRefresh={query.refetch}
      footer={<PrintSlip key={`${date} ${till}`} slip={takingsSlip(date, till)} label={t.print} />}
    >
      <DayPicker
        value={date}
        // A till that is left on today shows the new day in the morning.
        onChange={(day) => navigation.setParams({ date: day === today ? undefined : day })}
      />
      <Loaded query={query}>
        {(takings) => {
          const close = closeOfTill(takings, till);
          const names = new Set([
            undefined,
            ...takings.tills.map(({ issuedBy }) => issuedBy),
            till,
          ]);
          return (
            <>
              <Card>
                <Select
                  label={t.till}
                  options={[...names].map((value) => ({ value, label: value ?? t.allTills }))}
                  value={till}
                  onChange={chooseTill}
                />
                <Summary close={close} />
              </Card>
              <PaymentsCard close={close} />
              <EarlierVoidsCard close={close} />
              {!till && takings.tills.length > 1 && (
                <Card rows title={t.byTill}>
                  {takings.tills.map(({ issuedBy, netAmount }) => (
                    <ListRow
                      key={issuedBy}
                      chevron
                      title={issuedBy}
                      trailing={<Figure bold>{formatMoney(netAmount)}</Figure>}
                      onPress={() => chooseTill(issuedBy)}
                    />
                  ))}
                </Card>
              )}
              {close.firstNumber !== null && (
                <Card rows>
                  <ListRow chevron title={t.seeInvoices} onPress={seeInvoices} />
                </Card>
              )}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
