import {
  clearService,
  getItem,
  getSupportedSecurityLevels,
  setItem,
} from 'react-native-sensitive-info';
import type { Biometrics } from '../device';

// The library has no plain "authenticate", so we keep an item that only today's faces can read.
const service = 'einvoice.biometrics';
const accessControl = 'biometryCurrentSet';
const MARKER = 'enrolled';

async function verify(prompt: string): Promise<boolean> {
  // A cancel, a failed match and a changed set of faces all leave the passcode to do the job.
  const reading = getItem(MARKER, { service, authenticationPrompt: { title: prompt } });
  const marker = await reading.catch(() => null);
  // The library weakens an item's protection without a word, so a successful read proves too little.
  return marker?.metadata.accessControl === accessControl;
}

export const biometrics: Biometrics = {
  available: async () => (await getSupportedSecurityLevels()).biometry,
  async enrol(prompt) {
    await setItem(MARKER, MARKER, { service, accessControl });
    return verify(prompt);
  },
  verify,
  forget: () => clearService({ service }),
};
