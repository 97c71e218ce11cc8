import type { Allowance } from '@einvoice/core/api/allowance';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { PdfPreview } from '../../components/PdfPreview';
import { useTexts } from '../../i18n';
import { useDeliverSlip, useSlipPreview } from '../../queries/allowances';
import { useDevice } from '../../state';
import { Button, Dialog, ErrorNotice, useColors } from '../../ui';
import { texts } from './texts';

interface SlipDialogProps {
  allowance: Allowance;
  onClose: () => void;
}

export function SlipDialog({ allowance, onClose }: SlipDialogProps): ReactNode {
  const t = useTexts(texts);
  const colors = useColors();
  const { save, share } = useDevice();
  const height = useWindowDimensions().height * 0.55;
  const query = useSlipPreview(allowance.id);
  const handOver = useDeliverSlip(allowance);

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
