import { useEffect, useEffectEvent, useRef } from 'react';
import type { ReactElement } from 'react';
import type { ScannerProps } from '../device';

const PAUSE_MS = 100;
/** A proof's thinnest bars are an eighth of a millimetre, which the default 640 pixels miss. */
const REAR_CAMERA = { video: { facingMode: 'environment', width: { ideal: 1920 } } };

async function scan(
  video: HTMLVideoElement,
  onCode: (code: string) => void,
  signal: AbortSignal,
): Promise<void> {
  const camera = await navigator.mediaDevices.getUserMedia(REAR_CAMERA);
  try {
    video.srcObject = camera;
    const [{ readCodes }] = await Promise.all([import('./barcodes'), video.play()]);
    while (!signal.aborted) {
      for (const code of await readCodes(video)) if (!signal.aborted) onCode(code);
      await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    }
  } finally {
    for (const track of camera.getTracks()) track.stop();
  }
}

export function Scanner({ onCode, onUnavailable }: ScannerProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const report = useEffectEvent(onCode);
  const fail = useEffectEvent(onUnavailable);

  useEffect(() => {
    if (!video.current) return;
    const scanning = new AbortController();
    scan(video.current, (code) => report(code), scanning.signal).catch((error: Error) => {
      if (!scanning.signal.aborted) fail(error.name === 'NotAllowedError' ? 'denied' : 'no_camera');
    });
    return () => scanning.abort();
  }, []);

  return (
    <video
      ref={video}
      aria-hidden
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
