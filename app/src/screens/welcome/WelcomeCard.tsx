import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts, useWords } from '../../i18n';
import { Card, Row, Rule, Stack, Text, TotalRow, useColors, ValueRow } from '../../ui';
import { texts } from './texts';

// Widths of bars and gaps in turn. It is a picture, and no scanner reads it.
const BARS = [...'2112131121411213112231121141121321112311214112132111212'].map(Number);

/** The product's terms, as a receipt. */
export function WelcomeCard(): ReactNode {
  const { card } = useTexts(texts);
  const { appName } = useWords();
  const { ink, paper } = useColors();
  return (
    <Card torn>
      <Text size="title" align="center">
        {appName}
      </Text>
      <Rule />
      <Stack gap="xs">
        <ValueRow figure label={card.fee} value="0" />
        <ValueRow figure label={card.accounts} value="0" />
        <ValueRow figure label={card.collected} value="0" />
      </Stack>
      <TotalRow label={card.total} amount={0} />
      <Row aria-hidden gap="none">
        {BARS.map((width, index) => (
          <View
            key={index}
            style={{ flex: width, height: 40, backgroundColor: index % 2 ? paper : ink }}
          />
        ))}
      </Row>
    </Card>
  );
}
