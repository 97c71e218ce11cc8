import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts, useWords } from '../../i18n';
import { Row, Rule, Slip, Stack, Text, TotalRow, useColors, ValueRow } from '../../ui';
import { texts } from './texts';

// Widths of bars and gaps in turn. It is a picture, and no scanner reads it.
const BARS = [...'2112131121411213112231121141121321112311214112132111212'].map(Number);

/** The product's terms, as a receipt. */
export function WelcomeSlip(): ReactNode {
  const { slip } = useTexts(texts);
  const { appName } = useWords();
  const { ink, paper } = useColors();
  return (
    <Slip torn>
      <Text size="title" align="center">
        {appName}
      </Text>
      <Rule />
      <Stack gap="xs">
        <ValueRow figure label={slip.fee} value="0" />
        <ValueRow figure label={slip.accounts} value="0" />
        <ValueRow figure label={slip.collected} value="0" />
      </Stack>
      <TotalRow label={slip.total} amount={0} />
      <Row aria-hidden gap="none">
        {BARS.map((width, index) => (
          <View
            key={index}
            style={{ flex: width, height: 40, backgroundColor: index % 2 ? paper : ink }}
          />
        ))}
      </Row>
    </Slip>
  );
}
