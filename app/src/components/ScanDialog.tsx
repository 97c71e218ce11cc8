import CameraOff from 'lucide-react-native/icons/camera-off';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { defineTexts, useTexts } from '../i18n';
import { useDevice } from '../state';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

const texts = defineTexts({
  en: {
    aim: 'Hold the code in front of the camera.',
    wrongCode: 'That is a different kind of code. Try another.',
    denied: 'Camera access is off. Enable the camera in settings, or type the code.',
    no_camera: 'No camera was found. Type the code instead.',
    typeInstead: 'Type it instead',
  },
  zh: {
    aim: '請將條碼對準鏡頭。',
    wrongCode: '不是這一種條碼，請換一個試試。',
    denied: '尚未允許使用相機。請到設定開啟相機權限，或直接輸入。',
    no_camera: '找不到相機，請直接輸入。',
    typeInstead: '改用手動輸入',
  },
});

interface ScanDialogProps {
  title: string;
  /** Returns whether the code was taken, which closes the dialog. */
  onCode: (code: string) => boolean;
  onClose: () => void;
}

export function ScanDialog({ title, onCode, onClose }: ScanDialogProps): ReactNode {
  const t = useTexts(texts);
  const { Scanner } = useDevice();
  const [unavailable, setUnavailable] = useState<'denied' | 'no_camera' | null>(null);
  const [sawWrongCode, setSawWrongCode] = useState(false);
  // The camera reports a code for as long as it is in view.
  const taken = useRef(false);

  function read(code: string): void {
    if (taken.current) return;
    taken.current = onCode(code);
    if (taken.current) onClose();
    else setSawWrongCode(true);
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={<Button grow label={t.typeInstead} onPress={onClose} />}
    >
      {unavailable ? (
        <Notice tone="warn" icon={CameraOff} text={t[unavailable]} />
      ) : (
        <>
          <View style={{ aspectRatio: 4 / 3, overflow: 'hidden', backgroundColor: 'black' }}>
            <Scanner onCode={read} onUnavailable={setUnavailable} />
          </View>
          {sawWrongCode ? (
            <Notice tone="warn" text={t.wrongCode} />
          ) : (
            <Text color="faded">{t.aim}</Text>
          )}
        </>
      )}
    </Dialog>
  );
}
