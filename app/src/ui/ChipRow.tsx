import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Row } from './Stack';
import { space, useLayout } from './theme';

/** On a phone, one line that scrolls from edge to edge. With more room, the chips wrap. */
export function ChipRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const phone = useLayout() === 'phone';
  const chips = (
    <Row role="group" aria-label={label} wrap={!phone}>
      {children}
    </Row>
  );
  if (!phone) return chips;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, marginHorizontal: -space.lg }}
      contentContainerStyle={{ paddingHorizontal: space.lg }}
    >
      {chips}
    </ScrollView>
  );
}
