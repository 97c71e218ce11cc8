import { VOID_BEFORE_PICKUP } from '@einvoice/core/api/seller';
import type { Setup } from '@einvoice/core/api/setup';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { ForSeller } from '../../components/sellers/ForSeller';
import { useTexts } from '../../i18n';
import { useAction } from '../../queries/action';
import { useChangeSetup } from '../../queries/setup';
import { useDevice } from '../../state';
import {
  Button,
  ConfirmDialog,
  ErrorNotice,
  FieldNote,
  Icon,
  Notice,
  Row,
  Stack,
  Tappable,
  Text,
} from '../../ui';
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
      <Stack role="radiogroup" aria-label={t.title} gap="none">
        {VOID_BEFORE_PICKUP.map((way) => (
          <AnswerRow key={way} way={way} chosen={way === answer} onPress={() => setAnswer(way)} />
        ))}
      </Stack>
      <Text size="caption" color="faded">
        {t.eitherWay}
      </Text>
    </ConfirmDialog>
  );
}

/** It has a radio's ring, since rows with no mark on any of them would not look like a choice. */
function AnswerRow({
  way,
  chosen,
  onPress,
}: {
  way: Answer;
  chosen: boolean;
  onPress: () => void;
}): ReactNode {
  const { label, detail } = useTexts(withdrawalTexts).options[way];
  return (
    <Tappable role="radio" aria-checked={chosen} onPress={onPress}>
      <Row padding="sm" gap="md">
        <Icon glyph={chosen ? CircleDot : Circle} />
        <Stack gap="none" grow>
          <Text bold={chosen}>{label}</Text>
          <FieldNote hint={detail} />
        </Stack>
      </Row>
    </Tappable>
  );
}
