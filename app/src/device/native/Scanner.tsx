import { Suspense, useEffect, useEffectEvent, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CameraType } from 'react-native-camera-kit';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { PermissionStatus } from 'react-native-permissions';
import type { ScannerProps } from '../device';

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

  if (!granted) return null;
  return (
    <Suspense>
      <Camera
        cameraType={CameraType.Back}
        resizeMode="cover"
        scanBarcode
        allowedBarcodeTypes={['code-39', 'qr']}
        scanThrottleDelay={200}
        onReadCode={(event) => onCode(event.nativeEvent.codeStringValue)}
        style={StyleSheet.absoluteFill}
      />
    </Suspense>
  );
}
