import {
  Suspense,
  useEffect,
  useEffectEvent,
  useState,
  type ComponentProps,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CameraType } from 'react-native-camera-kit';
import { PERMISSIONS, request, RESULTS, type PermissionStatus } from 'react-native-permissions';
import type { ScannerProps } from '../device';

type CodeFormat = NonNullable<ComponentProps<typeof Camera>['allowedBarcodeTypes']>[number];

// iOS reads UPC-A as EAN-13.
const FORMATS: CodeFormat[] = ['code-39', 'qr', 'ean-13', 'ean-8', 'upc-e', 'code-128'];
const REST_MS = 600;
const START_MS = 3_000;

export function Scanner({ onCode, onUnavailable }: ScannerProps): ReactElement | null {
  const [granted, setGranted] = useState(false);
  const settle = useEffectEvent((status: PermissionStatus) => {
    if (status === RESULTS.GRANTED) setGranted(true);
    else onUnavailable(status === RESULTS.UNAVAILABLE ? 'no_camera' : 'denied');
  });

  // The camera library's own "request" only checks, and reports "not asked yet" as granted.
  useEffect(() => {
    request(PERMISSIONS.IOS.CAMERA).then(
      (status) => settle(status),
      () => settle(RESULTS.UNAVAILABLE),
    );
  }, []);

  return granted ? <CodeCamera onCode={onCode} onUnavailable={onUnavailable} /> : null;
}

function CodeCamera({ onCode, onUnavailable }: ScannerProps): ReactElement {
  const [side, onStart] = useWorkingSide(() => onUnavailable('no_camera'));
  const [formats, rest] = useAlternatingFormats();
  return (
    <Suspense>
      <Camera
        key={side}
        cameraType={side}
        resizeMode="cover"
        scanBarcode
        allowedBarcodeTypes={formats}
        scanThrottleDelay={200}
        onZoom={onStart}
        onReadCode={({ nativeEvent: { codeStringValue, codeFormat } }) => {
          rest(codeFormat);
          onCode(codeStringValue);
        }}
        style={StyleSheet.absoluteFill}
      />
    </Suspense>
  );
}

/**
 * The rear camera, or else the front one, as on a Mac. On iOS the library shows black for a missing
 * camera and reports no error. One that starts reports its zoom.
 */
function useWorkingSide(onNone: () => void): [CameraType, onStart: () => void] {
  const [side, setSide] = useState(CameraType.Back);
  const [started, setStarted] = useState(false);
  const giveUp = useEffectEvent(() =>
    side === CameraType.Back ? setSide(CameraType.Front) : onNone(),
  );
  useEffect(() => {
    if (started) return;
    const timer = setTimeout(() => giveUp(), START_MS);
    return () => clearTimeout(timer);
  }, [side, started]);
  return [side, () => setStarted(true)];
}

/**
 * The library reports only the first code in view. On a proof that may be the right QR code, which
 * names no invoice, so a format that has been read rests while the other is looked for.
 */
function useAlternatingFormats(): [CodeFormat[], rest: (format: CodeFormat) => void] {
  const [resting, setResting] = useState<CodeFormat>();
  useEffect(() => {
    if (!resting) return;
    const timer = setTimeout(() => setResting(undefined), REST_MS);
    return () => clearTimeout(timer);
  }, [resting]);
  return [FORMATS.filter((format) => format !== resting), setResting];
}
