import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { Button } from './Button';

interface FoldProps {
  label: string;
  /** Unfolds it on becoming another truthy value, as when a field inside gets a value or an error. */
  reveal?: unknown;
  /** When it is opened or closed by hand. */
  onToggle?: (open: boolean) => void;
  children: ReactNode;
}

/** Detail that stays folded away until it is asked for. */
export function Fold({ label, reveal = false, onToggle, children }: FoldProps): ReactNode {
  const [open, setOpen] = useState(Boolean(reveal));
  const [revealed, setRevealed] = useState(reveal);
  if (reveal !== revealed) {
    setRevealed(reveal);
    if (reveal) setOpen(true);
  }
  return (
    <>
      <Button
        kind="plain"
        icon={open ? ChevronUp : ChevronDown}
        label={label}
        aria-expanded={open}
        onPress={() => {
          setOpen(!open);
          onToggle?.(!open);
        }}
      />
      {open && children}
    </>
  );
}
