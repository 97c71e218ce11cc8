import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTexts } from '../../i18n';
import { Figure, Row, Text, useColors } from '../../ui';
import { BOX_NAMES, type Box } from './boxes';
import { filingTexts } from './texts';

interface BoxRowProps {
  box: Box;
  bold?: boolean;
  /** Its figure. */
  children: ReactNode;
}

export function BoxRow({ box, bold, children }: BoxRowProps): ReactNode {
  const t = useTexts(filingTexts);
  const colors = useColors();
  return (
    <Row role="group" aria-label={t.box(box)}>
      <Figure
        size="caption"
        color="faded"
        align="center"
        style={[styles.box, { borderColor: colors.rule }]}
      >
        {box}
      </Figure>
      <Text bold={bold} color={bold ? 'ink' : 'faded'} style={styles.name}>
        {t[BOX_NAMES[box]]}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { minWidth: 26, borderWidth: 1 },
  name: { flex: 1, minWidth: 80 },
});
