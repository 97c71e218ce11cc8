import type { ReactNode } from 'react';
import { useTexts, type Language } from '../../i18n';
import { useAction } from '../../queries/action';
import { useHealth, usePrinter } from '../../queries/health';
import { savePreferences, usePreferences } from '../../state';
import { useSaveEquipment } from '../../state/equipment';
import { Card, ErrorNotice, Segmented, Select } from '../../ui';
import { texts } from './texts';

export function PreferencesCard(): ReactNode {
  const t = useTexts(texts);
  const { language } = usePreferences();
  const printer = usePrinter();
  const { printers } = useHealth().features;
  const save = useAction(savePreferences);
  const equip = useAction(useSaveEquipment());
  return (
    <Card title={t.thisDevice}>
      <Segmented<Language | null>
        label={t.language}
        options={[
          { value: null, label: t.automatic },
          { value: 'zh', label: '繁體中文' },
          { value: 'en', label: 'English' },
        ]}
        value={language}
        onChange={(chosen) => save.run({ language: chosen })}
      />
      <Select
        label={t.printer}
        options={[
          { value: null, label: t.printDialog },
          ...printers.map((name) => ({ value: name, label: name })),
        ]}
        value={printer}
        onChange={(chosen) => equip.run({ printer: chosen })}
        hint={printers.length === 0 ? t.noPrinters : undefined}
      />
      <ErrorNotice error={save.error ?? equip.error} />
    </Card>
  );
}
