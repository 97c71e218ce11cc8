import type { Product } from '@einvoice/core/api/product';
import { foldName, groupsOf } from '@einvoice/core/products/menu';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { ChipRow, ToggleChip } from '../../ui';
import { texts } from './texts';

interface GroupChipsProps {
  menu: Product[];
  value: string;
  onChange: (group: string) => void;
}

/** Offers the menu's groups. Part of a name narrows them. */
export function GroupChips({ menu, value, onChange }: GroupChipsProps): ReactNode {
  const t = useTexts(texts);
  const groups = groupsOf(menu).flatMap(({ name }) => name ?? []);
  const offered = groups.includes(value)
    ? groups
    : groups.filter((group) => foldName(group).includes(foldName(value)));
  if (offered.length === 0) return null;
  return (
    <ChipRow label={t.groups}>
      {offered.map((group) => (
        <ToggleChip
          key={group}
          label={group}
          value={group === value}
          onChange={(on) => onChange(on ? group : '')}
        />
      ))}
    </ChipRow>
  );
}
