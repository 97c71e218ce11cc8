import { useEffect, useEffectEvent } from 'react';

/** The sides on which the device has a camera, and the codes that it sees. */
export const cameras = {
  sides: [] as string[],
  inView: [] as { codeFormat: string; codeStringValue: string }[],
};

export const CameraType = { Front: 'front', Back: 'back' };

/**
 * Behaves as react-native-camera-kit's RealCamera.swift does. A camera that starts reports its zoom,
 * a missing one reports nothing, and only the first code of an allowed format is read.
 */
export function Camera({ cameraType, allowedBarcodeTypes, scanThrottleDelay, onZoom, onReadCode }) {
  const start = useEffectEvent(() => {
    const present = cameras.sides.includes(cameraType);
    if (present) onZoom?.({ nativeEvent: { zoom: 1 } });
    return present;
  });
  const read = useEffectEvent(() => {
    const first = cameras.inView.find(({ codeFormat }) => allowedBarcodeTypes.includes(codeFormat));
    if (first) onReadCode({ nativeEvent: first });
  });

  useEffect(() => {
    if (!start()) return;
    const timer = setInterval(() => read(), scanThrottleDelay);
    return () => clearInterval(timer);
  }, [scanThrottleDelay]);
  return null;
}
