import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../ui/Button';
import { onDemand } from './on-demand';

const ScanDialog = onDemand(async () => (await import('./ScanDialog')).ScanDialog, null);

interface ScanButtonProps {
  label: string;
  disabled?: boolean;
  /** Returns whether the code was taken. */
  onCode: (code: string) => boolean;
}

/** Opens the camera. */
export function ScanButton({ label, disabled, onCode }: ScanButtonProps): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        label={label}
        icon={ScanBarcode}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      {open && <ScanDialog title={label} onCode={onCode} onClose={() => setOpen(false)} />}
    </>
  );
}
