import type { ReactNode } from 'react';
import { defineTexts, useTexts } from '../../i18n';
import { Button, Dialog, Text } from '../../ui';

const texts = defineTexts({
  en: {
    question: 'Discard your changes?',
    unsaved: (title: string) => `What you entered under “${title}” has not been saved.`,
    keep: 'Keep editing',
    discard: 'Discard',
  },
  zh: {
    question: '要放棄變更嗎？',
    unsaved: (title) => `「${title}」的內容還沒有儲存。`,
    keep: '繼續編輯',
    discard: '放棄',
  },
});

interface DiscardDialogProps {
  /** The form's. */
  title: string;
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardDialog({ title, onDiscard, onKeep }: DiscardDialogProps): ReactNode {
  const t = useTexts(texts);
  const actions = (
    <>
      <Button grow destructive label={t.discard} onPress={onDiscard} />
      <Button grow kind="main" label={t.keep} onPress={onKeep} />
    </>
  );
  return (
    <Dialog title={t.question} onClose={onKeep} actions={actions}>
      <Text>{t.unsaved(title)}</Text>
    </Dialog>
  );
}
