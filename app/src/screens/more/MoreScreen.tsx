import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { defineTexts, useTexts, useWords } from '../../i18n';
import { OCCASIONAL } from '../../navigation/destinations';
import { DESTINATION_ICONS } from '../../navigation/icons';
import type { ScreenProps } from '../../navigation/routes';
import { useHealth } from '../../queries/health';
import { Card, Figure, ListRow, Stack, Text } from '../../ui';

const texts = defineTexts({
  en: {
    Allowances: 'Refunds on issued invoices',
    Tracks: 'Number ranges and what is left of them',
    Period: 'Sales, filing figures and exports',
    Settings: 'Connection, language, printer and lock',
  },
  zh: {
    Allowances: '退貨與折讓紀錄',
    Tracks: '發票號碼區間與剩餘張數',
    Period: '銷售額、申報數字與匯出檔案',
    Settings: '連線、語言、印表機與密碼鎖',
  },
});

export function MoreScreen({ navigation }: ScreenProps<'More'>): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const { sellerName, sellerTaxId } = useHealth();
  return (
    <Screen title={words.destination.More} width="narrow">
      <Card>
        <Stack gap="none">
          <Text size="heading">{sellerName}</Text>
          <Figure color="faded">{sellerTaxId}</Figure>
        </Stack>
      </Card>
      <Card rows>
        {OCCASIONAL.map((to) => (
          <ListRow
            key={to}
            chevron
            icon={DESTINATION_ICONS[to]}
            title={words.destination[to]}
            detail={t[to]}
            onPress={() => navigation.navigate(to)}
          />
        ))}
      </Card>
    </Screen>
  );
}
