import type { Allowance } from '@einvoice/core/api/allowance';
import type { AllowanceFile } from '@einvoice/core/api/print';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { PdfPreview } from '../../components/PdfPreview';
import type { Device } from '../../device/device';
import { useTexts } from '../../i18n';
import { useDeliverSlip, useSlipPreview } from '../../queries/allowances';
import { useDevice } from '../../state';
import { Button, Dialog, ErrorNotice, useColors } from '../../ui';
import { texts } from './texts';

interface SlipDialogProps {
  allowance: Allowance;
  /** The slip for the roll, or a business buyer's A4 form. */
  paper: 'slip' | 'a4';
  onClose: () => void;
}

export function SlipDialog({ allowance, paper, onClose }: SlipDialogProps): ReactNode {
  const t = useTexts(texts);
  const colors = useColors();
  const { print, save, share } = useDevice();
  const height = useWindowDimensions().height * 0.55;
  const pdf = `${paper}.pdf` as const;
  const a4 = paper === 'a4';
  const query = useSlipPreview(allowance.id, pdf);
  const handOver = useDeliverSlip(allowance);

  const button = (label: string, file: AllowanceFile, deliver: Device['save']): ReactNode => (
    <Button grow label={label} onPress={() => handOver.run([file, deliver])} />
  );
  const actions = query.data && (
    <>
      {button(t.savePdf, pdf, save)}
      {!a4 && button(t.savePng, 'slip.png', save)}
      {share && button(t.share, pdf, share)}
      {a4 && (
        <Button
          grow
          kind="main"
          icon={Printer}
          label={t.printA4}
          onPress={() => handOver.run([pdf, print])}
        />
      )}
    </>
  );
  return (
    <Dialog title={t[paper]} wide={a4} onClose={onClose} closeOnBackdrop actions={actions}>
      <ErrorNotice error={handOver.error} />
      <View style={{ height, backgroundColor: colors.ground }}>
        <PdfPreview query={query} label={t[paper]} wide={a4} />
      </View>
    </Dialog>
  );
}
