import type { StateCounts } from '@einvoice/core/api/message';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n';
import {
  Figure,
  formatNumber,
  Icon,
  Row,
  sizes,
  space,
  STATE_LOOKS,
  Tappable,
  Text,
  TONES,
  useColors,
  useLayout,
} from '../../ui';

type CountedState = keyof StateCounts;

const STATES: CountedState[] = ['pending', 'taken', 'uploaded', 'failed'];

interface CountsProps {
  label: string;
  counts: StateCounts;
  onOpen: (state: CountedState) => void;
}

export function Counts({ label, counts, onOpen }: CountsProps): ReactNode {
  const words = useWords();
  const colors = useColors();
  const minWidth = useLayout() === 'phone' ? '45%' : '22%';
  return (
    <Row role="group" aria-label={label} wrap align="stretch">
      {STATES.map((state) => {
        const { icon, tone } = STATE_LOOKS[state];
        const alarming = state === 'failed' && counts.failed > 0;
        const { color } = TONES[counts[state] > 0 ? tone : 'plain'];
        return (
          <Tappable
            key={state}
            onPress={() => onOpen(state)}
            style={[
              styles.count,
              { minWidth, borderColor: colors.outline },
              alarming && { borderColor: colors.bad, backgroundColor: colors.badWash },
            ]}
          >
            <Figure size="title" color={alarming ? 'bad' : 'ink'}>
              {formatNumber(counts[state])}
            </Figure>
            <Row gap="xs">
              <Icon glyph={icon} color={color} size={16} />
              <Text color={color}>{words.state[state]}</Text>
            </Row>
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  count: {
    flexGrow: 1,
    alignItems: 'flex-start',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: sizes.corner,
  },
});
