import type { Finding } from '@einvoice/core/api/setup';
import { wordingsOf } from '@einvoice/core/doctor/describe';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { Stack, Text } from '../../ui';

export function FindingText({ finding }: { finding: Finding }): ReactNode {
  const [text, remedy] = useTexts(wordingsOf(finding));
  return (
    <Stack gap="xs">
      <Text selectable color={finding.verdict === 'fault' ? 'bad' : 'ink'}>
        {text}
      </Text>
      {remedy ? (
        <Text selectable color="faded">
          {remedy}
        </Text>
      ) : null}
    </Stack>
  );
}
