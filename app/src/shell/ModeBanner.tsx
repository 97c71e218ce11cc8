import Eye from 'lucide-react-native/icons/eye';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { defineTexts, useTexts, useWords } from '../i18n';
import { useHealth } from '../queries/health';
import { useDevice, useIsDemo } from '../state';
import { restore } from '../state/connection';
import { Button } from '../ui';
import { Banner } from './Banner';

const texts = defineTexts({
  en: {
    demo: { name: 'Demo', note: 'Nothing is saved' },
    test: { name: 'Test platform', note: 'These invoices are not real' },
  },
  zh: {
    demo: { name: '示範模式', note: '資料不會儲存' },
    test: { name: '測試平台', note: '開出的不是正式發票' },
  },
});

/** Shown for as long as the invoices are not real. */
export function ModeBanner(): ReactNode {
  const words = useWords();
  const device = useDevice();
  const demo = useIsDemo();
  const { platform } = useHealth();
  const { name, note } = useTexts(texts)[demo ? 'demo' : 'test'];
  if (!demo && platform !== 'test') return null;

  return (
    <Banner role="banner" tone="warn" icon={demo ? Eye : FlaskConical} name={name} note={note}>
      {demo && <Button kind="plain" label={words.exitDemo} onPress={() => restore(device)} />}
    </Banner>
  );
}
