import { useState, type ReactNode } from 'react';
import { useAction } from '../queries/action';
import { Button, type ButtonProps } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Text } from '../ui/Text';

interface ConfirmButtonProps extends Omit<ButtonProps, 'onPress'> {
  /** Its `confirmLabel` is the button's own label when left out. */
  question: { title: string; text: string; confirmLabel?: string; destructive?: boolean };
  /** Above the question's text. */
  preface?: ReactNode;
  onConfirm: () => Promise<void> | void;
}

/** A button that asks before it acts. */
export function ConfirmButton({
  question: { text, ...dialog },
  preface,
  onConfirm,
  ...button
}: ConfirmButtonProps): ReactNode {
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const action = useAction(async () => onConfirm(), close);

  function ask(): void {
    action.reset();
    setAsking(true);
  }

  return (
    <>
      <Button {...button} onPress={ask} />
      {asking && (
        <ConfirmDialog
          confirmLabel={button.label}
          {...dialog}
          busy={action.busy}
          error={action.error}
          onConfirm={action.run}
          onClose={close}
        >
          {preface}
          <Text>{text}</Text>
        </ConfirmDialog>
      )}
    </>
  );
}
