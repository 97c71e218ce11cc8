import { VOID_BEFORE_PICKUP } from '@einvoice/core/api/seller';
import type { Setup } from '@einvoice/core/api/setup';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { ForSeller } from '../../components/sellers/ForSeller';
import { useTexts } from '../../i18n';
import { useAction } from '../../queries/action';
import { useChangeSetup } from '../../queries/setup';
import { useDevice } from '../../state';
import { Button, Choices, ConfirmDialog, ErrorNotice, Notice, Text } from '../../ui';
import { Step, type StepProps } from './Step';
import { withdrawalTexts } from './withdrawal-texts';

type Answer = Setup['voidBeforePickup'];

export function WithdrawalStep({ setup, state }: StepProps): ReactNode {
  const t = useTexts(withdrawalTexts);
  const [asking, setAsking] = useState(false);
  const { voidBeforePickup: way, voidDecidedBy } = setup;
  if (voidDecidedBy === 'setting') {
    return <Step state={state} title={t.title} text={t.bySetting(t.inEffect[way], way)} />;
  }
  const answer = voidDecidedBy === 'answer' ? way : null;
  return (
    <Step state={state} title={t.title} text={answer ? t.inEffect[way] : t.open[way]}>
      <Button
        kind={answer ? 'plain' : 'outline'}
        label={answer ? t.change : t.answer}
        onPress={() => setAsking(true)}
      />
      {asking && <QuestionDialog before={answer} onClose={() => setAsking(false)} />}
    </Step>
  );
}

function QuestionDialog({
  before,
  onClose,
}: {
  before: Answer | null;
  onClose: () => void;
}): ReactNode {
  const t = useTexts(withdrawalTexts);
  const [answer, setAnswer] = useState(before);
  const { run, busy, error } = useChangeSetup(onClose);
  const [copied, setCopied] = useState(false);
  const copy = useAction(useDevice().copy, () => setCopied(true));
  return (
    <ConfirmDialog
      title={t.dialogTitle}
      confirmLabel={t.save}
      disabled={!answer}
      busy={busy}
      error={error}
      onConfirm={() => answer && run({ voidBeforePickup: answer })}
      onClose={onClose}
    >
      <ForSeller />
      <Notice text={t.question}>
        <Button
          icon={Copy}
          label={copied ? t.copied : t.copy}
          onPress={() => copy.run(t.question)}
        />
      </Notice>
      <ErrorNotice error={copy.error} />
      <Choices<Answer | null>
        label={t.title}
        options={VOID_BEFORE_PICKUP.map((value) => ({ value, ...t.options[value] }))}
        value={answer}
        onChange={setAnswer}
      />
      <Text size="caption" color="faded">
        {t.eitherWay}
      </Text>
    </ConfirmDialog>
  );
}
