import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { useEffect, useState, type ReactNode } from 'react';
import { ConfirmButton } from '../components/ConfirmButton';
import { defineTexts, useTexts } from '../i18n';
import { useDevice } from '../state';
import { Banner } from './Banner';

const texts = defineTexts({
  en: {
    ready: 'A new version is ready',
    update: 'Update',
    title: 'Update now?',
    text: 'The app restarts, which clears a sale that you have not submitted.',
  },
  zh: {
    ready: '有新版本可以更新',
    update: '更新',
    title: '要現在更新嗎？',
    text: 'App 會重新啟動，還沒開立的內容會被清除。',
  },
});

export function UpdateBanner(): ReactNode {
  const t = useTexts(texts);
  const { updates } = useDevice();
  const [ready, setReady] = useState(false);
  useEffect(() => void updates?.ready.then(() => setReady(true)), [updates]);
  if (!updates || !ready) return null;

  return (
    <Banner role="status" tone="plain" icon={CircleArrowUp} name={t.ready}>
      <ConfirmButton
        kind="plain"
        label={t.update}
        question={{ title: t.title, text: t.text }}
        onConfirm={updates.restart}
      />
    </Banner>
  );
}
