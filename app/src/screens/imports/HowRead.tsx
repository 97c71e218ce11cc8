import type { OrderFile } from '@einvoice/core/api/order-file';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useCan } from '../../queries/health';
import { Card, ListRow, Stack, Text } from '../../ui';
import { previewTexts } from './preview-texts';
import { questionTexts } from './questions/texts';

interface HowReadProps {
  id: string;
  file: OrderFile;
  children: ReactNode;
}

/** The layout and the choices behind a preview, which may have been remembered from long ago. */
export function HowRead({ id, file, children }: HowReadProps): ReactNode {
  const t = useTexts(previewTexts);
  const { parts, goods } = useTexts(questionTexts);
  const navigation = useAppNavigation();
  const canChange = useCan('cashier');
  const { columns = {}, amounts = [] } = file.choices;
  const partsOn = (invoiced: boolean): string[] =>
    file.amounts
      .filter(({ part }) => amounts.includes(part) === invoiced)
      .map(({ part }) => parts[part]);
  const change = (screen: 'ImportColumns' | 'ImportAmounts'): object | false =>
    canChange && {
      chevron: true,
      trailing: <Text>{t.change}</Text>,
      onPress: () => navigation.navigate(screen, { id }),
    };
  return (
    <Card rows>
      {file.layout === 'mapped' ? (
        <ListRow
          title={t.layouts.mapped}
          detail={Object.values(columns).join(t.comma)}
          {...change('ImportColumns')}
        />
      ) : (
        file.layout && <ListRow title={t.layouts[file.layout]} detail={t.recognised} />
      )}
      {file.amounts.length > 0 && (
        <ListRow
          title={t.invoiced([goods, ...partsOn(true)].join(t.comma))}
          detail={partsOn(false).length > 0 ? t.leftOff(partsOn(false).join(t.comma)) : undefined}
          {...change('ImportAmounts')}
        />
      )}
      <Stack padding="xs">{children}</Stack>
    </Card>
  );
}
