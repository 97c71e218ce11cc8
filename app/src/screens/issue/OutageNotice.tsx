import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useState, type ReactNode } from 'react';
import { useTexts, useWords } from '../../i18n';
import { useSessionStore } from '../../state/session';
import { Button, Dialog, Notice, Stack, Text } from '../../ui';
import { outageTexts } from './outage-texts';

/** Longer than a restart or a change of Wi-Fi takes, and as long as a queue will wait. */
const BLIP_MS = 30_000;

function useOutageHasLasted(): boolean {
  const since = useSessionStore(({ silentSince }) => silentSince);
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLasted(true), since + BLIP_MS - Date.now());
    return () => clearTimeout(timer);
  }, [since]);
  return lasted;
}

/**
 * Shown while the server is away. 統一發票使用辦法 §24-1 then has the shop write invoices by hand, but
 * one for a sale that is `inDoubt` could be that sale's second.
 */
export function OutageNotice({ inDoubt }: { inDoubt: boolean }): ReactNode {
  const t = useTexts(outageTexts);
  const words = useWords();
  const [reading, setReading] = useState(false);
  if (!useOutageHasLasted()) return <Notice tone="bad" icon={CloudOff} text={words.unreachable} />;

  const close = (): void => setReading(false);
  return (
    <Notice
      tone="bad"
      icon={CloudOff}
      title={words.unreachable}
      text={inDoubt ? t.paperForOthers : t.paper}
    >
      <Button label={t.whatToDo} onPress={() => setReading(true)} />
      {reading && (
        <Dialog
          closeOnBackdrop
          title={t.title}
          onClose={close}
          actions={<Button grow label={words.done} onPress={close} />}
        >
          {[t.network, ...(inDoubt ? [t.lastSale] : []), t.write, t.afterwards].map(
            ({ heading, text }) => (
              <Stack key={heading} gap="none">
                <Text bold>{heading}</Text>
                <Text>{text}</Text>
              </Stack>
            ),
          )}
        </Dialog>
      )}
    </Notice>
  );
}
