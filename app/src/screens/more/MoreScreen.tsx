import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { defineTexts, useTexts, useWords } from '../../i18n';
import { isInMenu, isOffered, sectionsWith, type Destination } from '../../navigation/destinations';
import { DESTINATION_ICONS } from '../../navigation/icons';
import type { ScreenProps } from '../../navigation/routes';
import { useHealth } from '../../queries/health';
import { useSeveralSellers } from '../../state';
import { Card, Figure, ListRow, Stack, Text, useLayout, type Layout } from '../../ui';

const texts = defineTexts({
  en: {
    Sellers: 'Each seller’s takings, alerts and numbers',
    DayClose: 'A day’s takings, for counting the drawer',
    Winners: 'Lottery winners to tell, and proofs to post',
    Imports: 'Invoices from a file of orders',
    Products: 'The menu and its prices',
    Customers: 'Business buyers and their details',
    Allowances: 'Refunds on issued invoices',
    Drafts: 'Sales that are held, to be issued later',
    Tracks: 'Number ranges and what is left of them',
    Period: 'Sales, filing figures and exports',
    Settings: 'Connection, language, printer and lock',
  },
  zh: {
    Sellers: '各營業人的營業額、提醒與剩餘號碼',
    DayClose: '每日營業額，結帳點鈔用',
    Winners: '通知中獎人、寄送證明聯',
    Imports: '用訂單檔批次開立發票',
    Products: '商品清單與售價',
    Customers: '打統編的買方資料',
    Allowances: '退貨與折讓紀錄',
    Drafts: '先存起來，稍後或預約開立',
    Tracks: '發票號碼區間與剩餘張數',
    Period: '銷售額、申報數字與匯出檔案',
    Settings: '連線、語言、印表機與密碼鎖',
  },
});

export function MoreScreen({ navigation }: ScreenProps<'More'>): ReactNode {
  const details: Partial<Record<Destination, string>> = useTexts(texts);
  const words = useWords();
  const health = useHealth();
  const { sellerName, sellerTaxId } = health;
  const several = useSeveralSellers();
  const layout = useLayout();
  const leftOutOf = (menu: Layout): Destination[][] =>
    sectionsWith((to) => !isInMenu(to, menu, health) && isOffered(to, health, several));
  // A sidebar may leave nothing out, and a tablet may be turned on its side while this is open.
  const sections = leftOutOf(leftOutOf(layout).length > 0 ? layout : 'tablet');
  return (
    <Screen title={words.destination.More} width="narrow">
      <Card>
        <Stack gap="none">
          <Text size="heading">{sellerName}</Text>
          <Figure color="faded">{sellerTaxId}</Figure>
        </Stack>
      </Card>
      {sections.map((section) => (
        <Card key={section[0]} rows>
          {section.map((to) => (
            <ListRow
              key={to}
              chevron
              icon={DESTINATION_ICONS[to]}
              title={words.destination[to]}
              detail={details[to]}
              onPress={() => navigation.navigate(to)}
            />
          ))}
        </Card>
      ))}
    </Screen>
  );
}
