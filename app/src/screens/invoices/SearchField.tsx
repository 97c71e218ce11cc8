import { kindOfCode } from '@einvoice/core/invoices/carrier';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ScanButton } from '../../components/ScanButton';
import { useTexts } from '../../i18n';
import { RelayField } from '../../keyboard/relays';
import { useKeyboardScanner } from '../../keyboard/scanner';
import { useSettled } from '../../keyboard/settled';
import type { FilterProps } from './filter';
import { listTexts } from './list-texts';

// An input method shows Zhuyin symbols in the field until they make a character.
const HALF_SPELT = /[ㄅ-ㄩ][ˊˇˋ˙]?$/;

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

  function search(text: string): void {
    if (text !== q) onFilter({ q: text.trim() ? text : undefined });
  }
  const searchSettled = useEffectEvent(() => HALF_SPELT.test(settled) || search(settled));
  useEffect(() => void searchSettled(), [settled]);

  function take(code: string, before: string): boolean {
    // A code that went into this field is looked for, and starts no sale.
    const kind = typed !== before && kindOfCode(code);
    // Digits may also be an order's number, or the keys of a Chinese character.
    if (kind === 'donation') return false;
    if (kind) {
      setTyped(code);
      return true;
    }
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
      onSubmitEditing={() => take(typed, '') || search(typed)}
      trailing={<ScanButton label={t.scanProof} onCode={onCode} />}
    />
  );
}
