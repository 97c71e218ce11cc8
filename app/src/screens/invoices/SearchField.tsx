import { kindOfCode } from '@einvoice/core/invoices/carrier';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ScanButton } from '../../components/ScanButton';
import { useTexts } from '../../i18n';
import { RelayField } from '../../keyboard/relays';
import { useKeyboardScanner } from '../../keyboard/scanner';
import { useSettled } from '../../keyboard/settled';
import type { FilterProps } from './Filters';
import { listTexts } from './list-texts';

interface SearchFieldProps extends FilterProps {
  onCode: (code: string) => boolean;
}

export function SearchField({ filter: { q = '' }, onFilter, onCode }: SearchFieldProps): ReactNode {
  const t = useTexts(listTexts);
  const [typed, setTyped] = useState(q);
  const settled = useSettled(typed);

  // A link, or clearing the filters, changes the search from outside.
  const [lastQ, setLastQ] = useState(q);
  if (q !== lastQ) {
    setLastQ(q);
    if (q !== settled) setTyped(q);
  }

  const search = useEffectEvent(() => settled !== q && onFilter({ q: settled || undefined }));
  useEffect(() => void search(), [settled]);

  function take(code: string, before: string): boolean {
    // Digits that went into this field are an order's number, though a donation code looks the same.
    if (typed !== before && kindOfCode(code) === 'donation') return false;
    const taken = onCode(code);
    if (taken) setTyped(before);
    return taken;
  }
  useKeyboardScanner({ snapshot: () => typed, onCode: take });

  return (
    <RelayField
      hideLabel
      label={t.search}
      keypad="search"
      placeholder={t.searchHint}
      value={typed}
      onChangeText={setTyped}
      onSubmitEditing={() => take(typed, '')}
      trailing={<ScanButton label={t.scanProof} onCode={onCode} />}
    />
  );
}
