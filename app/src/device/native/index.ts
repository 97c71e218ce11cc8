import Clipboard from '@react-native-clipboard/clipboard';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AppState, Settings } from 'react-native';
import type { Device, Presence } from '../device';
import { biometrics } from './biometrics';
import { pickFile, save, share } from './files';
import { PdfView } from './PdfView';
import { Scanner } from './Scanner';
import { secrets, storage } from './stores';
import { taskQueue } from './task-queue';

function onPresence(listener: (presence: Presence) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) =>
    listener(state === 'active' || state === 'background' ? state : 'inactive'),
  );
  return () => subscription.remove();
}

export const nativeDevice: Device = {
  secrets,
  storage,
  runExclusive: taskQueue(),
  biometrics,
  language: Settings.get<string[]>('AppleLanguages')?.[0] ?? 'zh-Hant-TW',
  // iOS has no such setting for a running app.
  declareLanguage: () => {},
  suggestedServerUrl: null,
  updates: null,
  addresses: null,
  Navigator: createNativeStackNavigator().Navigator,
  Scanner,
  PdfView,
  // The share sheet offers Print for a PDF.
  print: share,
  save,
  share,
  copy: async (text) => Clipboard.setString(text),
  pickFile,
  // The app has one window.
  claim: async () => true,
  onSecretsChange: () => () => {},
  onPresence,
  // iOS ends an app without asking it.
  askBeforeUnload: () => () => {},
  hasScreenKeyboard: true,
  onKey: null,
};
