import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useAction } from '../../queries/action';
import { useDevice } from '../../state';
import { Button, FieldLabel, FieldNote, Figure, Row, Stack } from '../../ui';
import { texts } from './texts';

interface CopyFieldProps {
  label: string;
  value: string;
  /** What was copied last, by this field or another. */
  copied: string | null;
  onCopied: (value: string) => void;
}

export function CopyField({ label, value, copied, onCopied }: CopyFieldProps): ReactNode {
  const t = useTexts(texts);
  const device = useDevice();
  const copy = useAction(device.copy, () => onCopied(value));
  const look = copied === value ? { icon: Check, label: t.copied } : { icon: Copy, label: t.copy };
  return (
    <Stack role="group" aria-label={label} gap="none">
      <Row>
        <Stack gap="none" grow>
          <FieldLabel>{label}</FieldLabel>
          <Figure style={{ userSelect: 'all' }}>{value}</Figure>
        </Stack>
        <Button compact {...look} onPress={() => copy.run(value)} />
      </Row>
      <FieldNote error={copy.error ? t.notCopied : undefined} />
    </Stack>
  );
}
