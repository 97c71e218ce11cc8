import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui';

/** Detail that stays folded away until it is asked for. */
export function Fold({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="plain"
        icon={open ? ChevronUp : ChevronDown}
        label={label}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && children}
    </>
  );
}
