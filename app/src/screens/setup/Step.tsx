import { SKIPPABLE_STEPS, type Setup, type SkippableStep } from '@einvoice/core/api/setup';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import SquareMinus from 'lucide-react-native/icons/square-minus';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useChangeSetup } from '../../queries/setup';
import { Button, ErrorNotice, Heading, Icon, Row, Stack, Text } from '../../ui';
import { texts } from './texts';

export interface StepProps {
  setup: Setup;
  state: Setup['steps'][number]['state'];
}

const MARKS = {
  done: { glyph: SquareCheck, color: 'good' },
  skipped: { glyph: SquareMinus, color: 'faded' },
  open: { glyph: Square, color: 'ink' },
} as const;

interface StepFrameProps extends Pick<StepProps, 'state'> {
  title: string;
  /** How it stands, or what to do next. */
  text: string;
  /** Between the text and the buttons. */
  details?: ReactNode;
  /** Its buttons. */
  children?: ReactNode;
}

/** A line of the checklist. */
export function Step({ state, title, text, details, children }: StepFrameProps): ReactNode {
  const t = useTexts(texts);
  return (
    <Row
      role="group"
      aria-label={`${title}: ${t.state[state]}`}
      padding="lg"
      gap="md"
      align="flex-start"
    >
      <Icon {...MARKS[state]} size={24} />
      <Stack gap="sm" grow>
        <Stack gap="none">
          <Heading>{title}</Heading>
          <Text color={state === 'open' ? 'ink' : 'faded'}>{text}</Text>
        </Stack>
        {details}
        {children ? <Row wrap>{children}</Row> : null}
      </Stack>
    </Row>
  );
}

/** For a shop that does without this step. It can be taken back. */
export function SkipButton({ step, setup }: { step: SkippableStep; setup: Setup }): ReactNode {
  const t = useTexts(texts);
  const { run, busy, error } = useChangeSetup();
  const isSkipped = (which: SkippableStep): boolean =>
    setup.steps.some((each) => each.step === which && each.state === 'skipped');
  const toggled = SKIPPABLE_STEPS.filter((each) => isSkipped(each) !== (each === step));
  return (
    <>
      <Button
        kind="plain"
        label={isSkipped(step) ? t[step].unskip : t[step].skip}
        busy={busy}
        onPress={() => run({ skipped: toggled })}
      />
      <ErrorNotice error={error} />
    </>
  );
}
