import type { Checkup, Finding, Topic } from '@einvoice/core/api/setup';
import { TOPICS } from '@einvoice/core/doctor/topics';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useTexts } from '../../i18n';
import { useCheckup } from '../../queries/setup';
import {
  Badge,
  Button,
  Card,
  Fold,
  formatTime,
  Loaded,
  Notice,
  Row,
  Ruled,
  Stack,
  Text,
} from '../../ui';
import { AdminOnly } from './AdminOnly';
import { checkupTexts } from './checkup-texts';
import { FindingText } from './FindingText';

const LOOKS = {
  fault: { icon: TriangleAlert, tone: 'bad' },
  warning: { icon: CircleAlert, tone: 'warn' },
  ok: { icon: Check, tone: 'good' },
} as const;

export const CheckupScreen = (): ReactNode => (
  <AdminOnly title={useTexts(checkupTexts).title}>
    <LatestCheckup />
  </AdminOnly>
);

function LatestCheckup(): ReactNode {
  const t = useTexts(checkupTexts);
  const query = useCheckup();
  const { data, isFetching, refetch } = query;
  return (
    <Screen
      title={t.title}
      subtitle={data && t.checkedAt(formatTime(data.checkedAt))}
      width="narrow"
      actions={<Button label={t.again} busy={isFetching} onPress={() => void refetch()} />}
    >
      <Loaded query={query}>{(checkup) => <Report checkup={checkup} />}</Loaded>
    </Screen>
  );
}

function Report({ checkup: { topics, includesServer } }: { checkup: Checkup }): ReactNode {
  const t = useTexts(checkupTexts);
  const rowsOf = (wanted: Finding['verdict']): ReactNode[] =>
    topics.flatMap(({ topic, findings }) =>
      findings
        .filter(({ verdict }) => verdict === wanted)
        .map((finding, index) => (
          <FindingRow key={`${topic} ${wanted} ${index}`} topic={topic} finding={finding} />
        )),
    );
  const troubles = [...rowsOf('fault'), ...rowsOf('warning')];
  const sound = rowsOf('ok');
  return (
    <>
      {troubles.length > 0 ? (
        <Card rows>{troubles}</Card>
      ) : (
        <Notice tone="good" text={t.allSound} />
      )}
      <Card rows>
        <Fold label={t.sound(sound.length)}>
          <Ruled>{sound}</Ruled>
        </Fold>
      </Card>
      <Card>
        <Text size="caption" color="faded">
          {includesServer ? t.footnote : t.sellerOnly}
        </Text>
      </Card>
    </>
  );
}

function FindingRow({ topic, finding }: { topic: Topic; finding: Finding }): ReactNode {
  const t = useTexts(checkupTexts);
  // A server that is newer than the app may know more topics.
  const name = useTexts(TOPICS[topic] ?? { en: topic, zh: topic });
  return (
    <Stack padding="lg" gap="xs">
      <Row wrap justify="space-between">
        <Text bold>{name}</Text>
        <Badge label={t.verdict[finding.verdict]} {...LOOKS[finding.verdict]} />
      </Row>
      <FindingText finding={finding} />
    </Stack>
  );
}
