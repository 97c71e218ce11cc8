import type { MessageState } from '@einvoice/core/api/message';
import type { DocumentStatus } from '@einvoice/core/api/terms';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../i18n';
import { Icon, type Glyph } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { sizes, TONES, useTheme, type Tone } from './theme';

interface BadgeLook {
  icon?: Glyph;
  tone?: Tone;
}

/** A status: always a word, never colour alone. */
export const Badge = memo(function Badge({
  label,
  icon,
  tone = 'plain',
}: BadgeLook & { label: string }): ReactNode {
  const { fills } = useTheme();
  const { color, wash } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, fills[wash]]}>
      {icon && <Icon glyph={icon} color={color} size={14} />}
      <Text size="caption" color={color} bold>
        {label}
      </Text>
    </Row>
  );
});

export const STATE_LOOKS: Record<MessageState, Required<BadgeLook>> = {
  pending: { icon: Clock, tone: 'plain' },
  taken: { icon: ArrowUp, tone: 'plain' },
  uploaded: { icon: Check, tone: 'good' },
  failed: { icon: TriangleAlert, tone: 'bad' },
  withdrawn: { icon: Undo, tone: 'plain' },
  abandoned: { icon: X, tone: 'plain' },
};

export function StateBadge({ state }: { state: MessageState }): ReactNode {
  return <Badge label={useWords().state[state]} {...STATE_LOOKS[state]} />;
}

export function StatusBadge({ status }: { status: DocumentStatus }): ReactNode {
  return <Badge label={useWords().status[status]} icon={status === 'voided' ? Ban : undefined} />;
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 6, paddingVertical: 2, borderRadius: sizes.corner },
});
