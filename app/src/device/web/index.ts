import type { Device } from '../device';
import { addresses } from './addresses';
import { biometrics } from './biometrics';
import { claim } from './claim';
import { pickFile, save, share } from './files';
import { onKey } from './keys';
import { Navigator } from './Navigator';
import { PdfView } from './PdfView';
import { onPresence } from './presence';
import { Scanner } from './Scanner';
import { secrets, storage } from './stores';
import { askBeforeUnload } from './unload';
import { watchForUpdates } from './updates';
import { onSecretsChange, runExclusive } from './windows';

export const webDevice: Device = {
  secrets,
  storage,
  runExclusive,
  onSecretsChange,
  biometrics,
  language: navigator.language,
  declareLanguage: (tag) => document.documentElement.setAttribute('lang', tag),
  suggestedServerUrl: location.origin,
  updates: watchForUpdates(),
  addresses,
  Navigator,
  Scanner,
  PdfView,
  print: async (pdf) => (await import('./print')).print(pdf),
  save,
  share,
  copy: (text) => navigator.clipboard.writeText(text),
  pickFile,
  claim,
  onPresence,
  askBeforeUnload,
  hasScreenKeyboard: matchMedia('(pointer: coarse)').matches,
  onKey,
};
