import type { Device, NamedFile } from '../device/device';
import { useTexts } from '../i18n';
import { useDevice, useIsDemo } from '../state';

const texts = { en: { trySample: 'Try a sample file' }, zh: { trySample: '試用範例檔' } };

/** The demo reads no file, and takes a sample of its own in place of this. */
const NO_FILE: NamedFile = { name: '', mimeType: '', bytes: new Uint8Array() };

export function usePickFile(): Device['pickFile'] {
  const { pickFile } = useDevice();
  return useIsDemo() ? async () => NO_FILE : pickFile;
}

/** The label of a button that picks a file. */
export function usePickLabel(label: string): string {
  const { trySample } = useTexts(texts);
  return useIsDemo() ? trySample : label;
}
