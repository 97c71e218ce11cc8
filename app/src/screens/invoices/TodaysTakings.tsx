import type { Takings } from '@einvoice/core/api/takings';
import { useState, type ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useTodaysTakings } from '../../queries/invoices';
import {
  Dialog,
  FieldNote,
  Figure,
  formatMoney,
  ListRow,
  Row,
  Ruled,
  Stack,
  Text,
  TotalRow,
  ValueRow,
} from '../../ui';
import { listTexts } from './list-texts';

export function TodaysTakings(): ReactNode {
  const t = useTexts(listTexts);
  const [open, setOpen] = useState(false);
  const { data } = useTodaysTakings();
  return (
    <>
      <ListRow chevron onPress={() => setOpen(true)}>
        <Row wrap justify="space-between">
          <Text bold>
            {t.today}
            {data && (
              <Text color="faded" style={{ fontWeight: '400' }}>{` · ${t.count(data.count)}`}</Text>
            )}
          </Text>
          <Figure size="title">{data ? formatMoney(data.totalAmount) : '—'}</Figure>
        </Row>
      </ListRow>
      {open && data && <TillsDialog takings={data} onClose={() => setOpen(false)} />}
    </>
  );
}

function TillsDialog({ takings, onClose }: { takings: Takings; onClose: () => void }): ReactNode {
  const t = useTexts(listTexts);
  return (
    <Dialog title={t.todayByTill} onClose={onClose} closeOnBackdrop>
      <Ruled>
        <Figure color="faded">{takings.date}</Figure>
        {takings.tills.map(({ issuedBy, count, voidedCount, totalAmount }) => (
          <Stack key={issuedBy} gap="none">
            <ValueRow bold figure label={issuedBy} value={formatMoney(totalAmount)} />
            <FieldNote hint={`${t.count(count)} · ${t.voided(voidedCount)}`} />
          </Stack>
        ))}
      </Ruled>
      <TotalRow label={t.count(takings.count)} amount={takings.totalAmount} />
      <FieldNote hint={t.takingsHint} />
    </Dialog>
  );
}
