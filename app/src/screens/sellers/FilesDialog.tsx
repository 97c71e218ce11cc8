import type { SellerOverview } from '@einvoice/core/api/seller';
import { addPeriods } from '@einvoice/core/period';
import { useState, type ReactNode } from 'react';
import { usePeriodOptions } from '../../components/period-options';
import { useTexts } from '../../i18n';
import { useHealth } from '../../queries/health';
import { useSaveSellersFiles } from '../../queries/sellers';
import { useSellers } from '../../state';
import { ConfirmDialog, Notice, Select, Text, toast } from '../../ui';
import { texts } from './texts';

interface FilesDialogProps {
  sellers: SellerOverview[];
  onClose: () => void;
}

const namesOf = (sellers: { name: string }[]): string[] => sellers.map(({ name }) => name);

export function FilesDialog({ sellers, onClose }: FilesDialogProps): ReactNode {
  const t = useTexts(texts);
  const { currentPeriod } = useHealth();
  // A bookkeeper files the period that has just ended.
  const usual = sellers.some(({ previous }) => previous)
    ? addPeriods(currentPeriod, -1)
    : currentPeriod;
  const [period = usual, setPeriod] = useState<string>();
  const save = useSaveSellersFiles((name) => {
    toast(t.savedAs(name));
    onClose();
  });
  const unclosed = sellers.filter(
    ({ previous }) => previous?.period === period && !previous.closedAt,
  );
  const unregistered = useSellers().filter(({ taxRegistration }) => !taxRegistration);
  return (
    <ConfirmDialog
      title={t.exportTitle}
      confirmLabel={t.download}
      busy={save.busy}
      error={save.error}
      onConfirm={() => save.run(period)}
      onClose={onClose}
    >
      <Select label={t.period} options={usePeriodOptions()} value={period} onChange={setPeriod} />
      <Text>{t.exportText}</Text>
      {period === currentPeriod && <Notice text={t.stillRunning} />}
      {unclosed.length > 0 && <Notice text={t.unclosed(namesOf(unclosed))} />}
      {unregistered.length > 0 && (
        <Notice tone="warn" text={t.unregistered(namesOf(unregistered))} />
      )}
    </ConfirmDialog>
  );
}
