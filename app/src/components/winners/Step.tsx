import type { Winner } from '@einvoice/core/api/winner';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Figure, formatDateTime, Icon, Row, sizes, Stack, Text } from '../../ui';

export interface DutyProps {
  /** The invoice's. */
  id: string;
  winner: Winner;
  canAct: boolean;
}

interface StepProps {
  done: boolean;
  title: string;
  detail?: string;
  at?: string | null;
  /** Its buttons. */
  children?: ReactNode;
}

/** A line of a winner's checklist. */
export function Step({ done, title, detail, at, children }: StepProps): ReactNode {
  return (
    <Row wrap justify="flex-end" style={{ minHeight: sizes.target }}>
      <Icon glyph={done ? Check : Clock} color={done ? 'good' : 'faded'} />
      <Stack gap="none" grow style={{ minWidth: 130 }}>
        <Text selectable>{title}</Text>
        {detail ? (
          <Text selectable size="caption" color="faded">
            {detail}
          </Text>
        ) : null}
        {at ? (
          <Figure size="caption" color="faded">
            {formatDateTime(at)}
          </Figure>
        ) : null}
      </Stack>
      <Row gap="none">{children}</Row>
    </Row>
  );
}
