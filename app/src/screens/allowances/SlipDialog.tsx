import type { Allowance } from '@einvoice/core/api/allowance';
import type { AllowanceFile } from '@einvoice/core/api/print';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { PdfPreview } from '../../components/PdfPreview';
import type { Device } from '../../device/device';
import { useTexts } from '../../i18n';
import { useAction, useBackend, useDevice, useServerQuery } from '../../state';
import { Button, Dialog, ErrorNotice, useColors } from '../../ui';
import { texts } from './texts';

interface SlipDialogProps {
  allowance: Allowance;
  onClose: () => void;
}

export function SlipDialog({ allowance: { id, number }, onClose }: SlipDialogProps): ReactNode {
  const t = useTexts(texts);
  const colors = useColors();
  const backend = useBackend();
  const { save, share } = useDevice();
  const height = useWindowDimensions().height * 0.55;
  const query = useServerQuery(['slip', id], () => backend.allowanceFile(id, 'slip.pdf'), {
    gcTime: 0,
    staleTime: 'static',
  });
  const handOver = useAction(async ([file, deliver]: [AllowanceFile, Device['save']]) =>
    deliver({ ...(await backend.allowanceFile(id, file)), name: `${number}-${file}` }),
  );

  const actions = query.data && (
    <>
      <Button grow label={t.savePdf} onPress={() => handOver.run(['slip.pdf', save])} />
      <Button grow label={t.savePng} onPress={() => handOver.run(['slip.png', save])} />
      {share && <Button grow label={t.share} onPress={() => handOver.run(['slip.pdf', share])} />}
    </>
  );
  return (
    <Dialog title={t.slip} onClose={onClose} closeOnBackdrop actions={actions}>
      <ErrorNotice error={handOver.error} />
      <View style={{ height, backgroundColor: colors.ground }}>
        <PdfPreview query={query} label={t.slip} />
      </View>
    </Dialog>
  );
}
