import type { Message } from '@einvoice/core/api/message';
import { canResend, OPEN_STATES } from '@einvoice/core/transmission/message';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTexts, useWords } from '../../i18n';
import { useHealth } from '../../queries/health';
import { Figure, formatDateTime, IconButton, Row, Stack, StateBadge, Text } from '../../ui';
import { Deadline } from '../Deadline';
import { Failure } from '../Failure';
import { MessageActions } from './MessageActions';
import { texts } from './texts';

/** A failed or overdue message shows its actions at once. The others keep theirs folded away. */
export function MessageRow({ message }: { message: Message }): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const [unfolded, setUnfolded] = useState(false);
  const { state, type, shareOf } = message;
  const reference = shareOf ? `${message.reference} · ${shareOf}` : message.reference;
  const stuck = canResend(message, useHealth().serverTime);
  return (
    <Stack
      role="group"
      aria-label={`${words.messageType[type]} ${reference}`}
      gap="sm"
      padding="lg"
    >
      <Row>
        <Stack gap="xs" grow>
          <Row wrap>
            <Figure bold>{reference}</Figure>
            <StateBadge state={state} />
            {OPEN_STATES.includes(state) && <Deadline dueAt={message.dueAt} />}
          </Row>
          <Text size="caption" color="faded">
            {words.messageType[type]} · {type} · {formatDateTime(message.createdAt)}
          </Text>
          <Progress message={message} />
        </Stack>
        {!stuck && (
          <IconButton
            label={t.actionsFor(reference)}
            icon={unfolded ? ChevronUp : ChevronDown}
            aria-expanded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
          />
        )}
      </Row>
      {state === 'failed' && <Failure code={message.rejectCode} reason={message.rejectReason} />}
      {(stuck || unfolded) && <MessageActions message={message} />}
    </Stack>
  );
}

/** What it is waiting for, or who settled it. */
function Progress({ message }: { message: Message }): ReactNode {
  const t = useTexts(texts);
  const { serverTime } = useHealth();
  const { waiting, verdictDueAt, settledBy, note } = message;
  if (waiting) return <Text size="caption">{t.waiting}</Text>;
  if (verdictDueAt) {
    const late = verdictDueAt < serverTime;
    return (
      <Text size="caption" color={late ? 'warn' : 'ink'}>
        {(late ? t.verdictLate : t.verdictDue)(formatDateTime(verdictDueAt))}
      </Text>
    );
  }
  if (!note) return null;
  return <Text size="caption">{settledBy ? t.settledBy(settledBy) + note : note}</Text>;
}
