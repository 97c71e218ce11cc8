import { allowanceVoidObstacle } from '@einvoice/core/allowances/allowance';
import type { Allowance } from '@einvoice/core/api/allowance';
import { useState, type ReactNode } from 'react';
import { PrintSlip } from '../../components/PrintSlip';
import { Screen } from '../../components/Screen';
import { MessageRow } from '../../components/messages/MessageRow';
import { useTexts, useWords } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useAllowance, useIsForBusiness } from '../../queries/allowances';
import { useCan, useHealth } from '../../queries/health';
import { useAllowanceMessages } from '../../queries/messages';
import { useVoidTerms } from '../../queries/periods';
import { allowanceSlip } from '../../queries/slips';
import { useReachable } from '../../state';
import { Button, Card, Figure, ListRow, Loaded, Notice, Row, Ruled } from '../../ui';
import { AllowanceCard } from './AllowanceCard';
import { OutsideInvoiceCard } from './outside/OutsideInvoiceCard';
import { SlipDialog } from './SlipDialog';
import { VoidAllowanceDialog } from './VoidAllowanceDialog';
import { texts } from './texts';

export function AllowanceDetail({ id, pane }: { id: string; pane?: boolean }): ReactNode {
  const t = useTexts(texts);
  const navigation = useAppNavigation();
  const query = useAllowance(id);
  return (
    <Screen
      pane={pane}
      title={t.allowance}
      width="narrow"
      footer={query.data && <Actions allowance={query.data} />}
    >
      <Loaded query={query}>
        {(allowance) => (
          <>
            <AllowanceCard allowance={allowance} />
            {allowance.outsideInvoice ? (
              <OutsideInvoiceCard invoice={allowance.outsideInvoice} allowance={allowance} />
            ) : (
              <Card rows>
                <ListRow
                  chevron
                  title={t.forInvoice}
                  trailing={<Figure>{allowance.invoiceNumber}</Figure>}
                  onPress={() => navigation.navigate('Invoice', { id: allowance.invoiceId })}
                />
              </Card>
            )}
            <Messages allowance={allowance} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Messages({ allowance }: { allowance: Allowance }): ReactNode {
  const words = useWords();
  const query = useAllowanceMessages(allowance);
  return (
    <Card rows title={words.destination.Transmission}>
      <Loaded query={query}>
        {(messages) => (
          <Ruled>
            {messages.map((message) => (
              <MessageRow key={message.id} message={message} />
            ))}
          </Ruled>
        )}
      </Loaded>
    </Card>
  );
}

function Actions({ allowance }: { allowance: Allowance }): ReactNode {
  const t = useTexts(texts);
  const reachable = useReachable();
  const words = useWords();
  const { serverTime } = useHealth();
  const canWrite = useCan('cashier');
  const obstacle = allowanceVoidObstacle(allowance, serverTime, useVoidTerms(allowance.period));
  const forBusiness = useIsForBusiness(allowance);
  const [open, setOpen] = useState<'slip' | 'a4' | 'void' | null>(null);
  const close = (): void => setOpen(null);
  return (
    <>
      {canWrite && obstacle === 'filing_over' && (
        <Notice text={t.voidNeedsAdmin(words.period(allowance.period))} />
      )}
      <PrintSlip slip={allowanceSlip(allowance.id)} label={t.print} />
      <Row wrap>
        <Button grow label={t.view} onPress={() => setOpen('slip')} />
        {forBusiness && <Button grow label={t.a4} onPress={() => setOpen('a4')} />}
        {canWrite && !obstacle && (
          <Button
            grow
            destructive
            label={t.void}
            disabled={!reachable}
            onPress={() => setOpen('void')}
          />
        )}
      </Row>
      {(open === 'slip' || open === 'a4') && (
        <SlipDialog allowance={allowance} paper={open} onClose={close} />
      )}
      {open === 'void' && <VoidAllowanceDialog allowance={allowance} onClose={close} />}
    </>
  );
}
