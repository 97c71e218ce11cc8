import type { Device } from '../device';
import { biometrics } from './biometrics';
import { claim } from './claim';
import { onKey, onPresence } from './events';
import { pickFile, save, share } from './files';
import { PdfView } from './PdfView';
import { print } from './print';
import { Scanner } from './Scanner';
import { secrets, storage } from './stores';

export const webDevice: Device = {
  secrets,
  storage,
  biometrics,
  language: navigator.language,
  declareLanguage: (tag) => document.documentElement.setAttribute('lang', tag),
  suggestedServerUrl: location.origin,
  Scanner,
  PdfView,
  print,
  save,
  share: 'share' in navigator ? share : null,
  pickFile,
  claim,
  onPresence,
  onKey,
};
