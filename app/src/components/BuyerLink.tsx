import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { defineTexts, useTexts, useWords } from '../i18n';
import { useAction } from '../queries/action';
import { useDevice } from '../state';
import { Button, ErrorNotice, FieldNote, Figure, Row, Stack } from '../ui';

const texts = defineTexts({
  en: {
    copy: 'Copy link',
    copied: 'Copied',
    open: 'Open page',
    forBuyerOnly: 'Give it only to the buyer: whoever has it can act as them.',
  },
  zh: {
    copy: '複製連結',
    copied: '已複製',
    open: '開啟網頁',
    forBuyerOnly: '持有連結就能以買方身分操作，請只交給買方。',
  },
});

/** Copies or opens the buyer's page. */
export function BuyerLink({ url }: { url: string }): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const [copied, setCopied] = useState(false);
  const copy = useAction(useDevice().copy, () => setCopied(true));
  const open = useAction(() => Linking.openURL(url));
  const look = copied ? { icon: Check, label: t.copied } : { icon: Copy, label: t.copy };
  return (
    <Stack gap="xs">
      <Row wrap>
        <Button grow {...look} onPress={() => copy.run(url)} />
        <Button grow icon={ExternalLink} label={t.open} onPress={open.run} />
      </Row>
      <FieldNote error={copy.error ? words.notCopied : undefined} hint={t.forBuyerOnly} />
      {copy.error && (
        <Figure selectable size="caption">
          {url}
        </Figure>
      )}
      <ErrorNotice error={open.error} />
    </Stack>
  );
}
