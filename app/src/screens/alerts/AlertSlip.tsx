import type { Alert } from '@einvoice/core/api/alert';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Deadline } from '../../components/Deadline';
import { useTexts, useWords } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { Button, Figure, formatNumber, Heading, Row, Slip, Stack, Stamp, Text } from '../../ui';
import { kindTexts } from './kinds';
import { PLACE_OF, PLACES } from './places';
import { texts } from './texts';

const LOOKS = {
  critical: { icon: TriangleAlert, tone: 'bad' },
  warning: { icon: CircleAlert, tone: 'warn' },
} as const;

export function AlertSlip({ alert }: { alert: Alert }): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const navigation = useAppNavigation();
  const { kind, severity, count, period, subject, dueAt } = alert;
  // A server newer than the app may know more kinds, and those come in its English.
  const { title, action } = useTexts(kindTexts)[kind] ?? {
    title: () => alert.message,
    action: alert.action,
  };
  const place = PLACE_OF[kind];
  return (
    <Slip>
      <Row wrap>
        <Stamp label={t.severity[severity]} {...LOOKS[severity]} />
        {dueAt !== null && <Deadline dueAt={dueAt} />}
      </Row>
      <Stack gap="xs">
        <Heading>
          {title({ count: formatNumber(count ?? 0), period: period ? words.period(period) : '' })}
        </Heading>
        {subject !== null && (
          <Figure selectable size="caption" color="faded">
            {subject}
          </Figure>
        )}
        <Text>{action}</Text>
      </Stack>
      {place && (
        <Row>
          <Button
            icon={ArrowRight}
            label={t.go[place]}
            onPress={() => navigation.dispatch(PLACES[place])}
          />
        </Row>
      )}
    </Slip>
  );
}
