import type { Biometrics } from '../device';
import { secrets } from './stores';

const CREDENTIAL = 'webauthn-credential';
const APP_NAME = '電子發票 E-Invoice';
const ES256 = -7;
const RS256 = -257;
const FLAGS_BYTE = 32;
const USER_VERIFIED = 0b100;
const IP_ADDRESS = /^[\d.]+$|^\[/;

// On demand, since the rest of that module would come with it into the app's first load.
const hex = () => import('@noble/hashes/utils.js');

const random = (): Uint8Array<ArrayBuffer> => crypto.getRandomValues(new Uint8Array(32));

/** WebAuthn reports a declined prompt and a failed match alike, by rejecting. */
async function answerTo(prompt: Promise<Credential | null>): Promise<PublicKeyCredential | null> {
  return (await prompt.catch(() => null)) as PublicKeyCredential | null;
}

/** Face or fingerprint unlock through the device's own authenticator, which words its own prompt. */
export const biometrics: Biometrics = {
  async available() {
    // WebAuthn needs a secure page, and refuses one that is addressed by IP.
    if (!('PublicKeyCredential' in window) || IP_ADDRESS.test(location.hostname)) return false;
    return PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable();
  },

  async enrol() {
    const { bytesToHex } = await hex();
    const credential = await answerTo(
      navigator.credentials.create({
        publicKey: {
          challenge: random(),
          rp: { name: APP_NAME },
          user: { id: random(), name: APP_NAME, displayName: APP_NAME },
          pubKeyCredParams: [ES256, RS256].map((alg) => ({ type: 'public-key', alg })),
          authenticatorSelection: {
            authenticatorAttachment: 'platform',
            residentKey: 'discouraged',
            userVerification: 'required',
          },
        },
      }),
    );
    if (credential) await secrets.set(CREDENTIAL, bytesToHex(new Uint8Array(credential.rawId)));
    return credential !== null;
  },

  async verify() {
    const id = await secrets.get(CREDENTIAL);
    if (id === null) return false;
    const { hexToBytes } = await hex();
    const assertion = await answerTo(
      navigator.credentials.get({
        publicKey: {
          challenge: random(),
          allowCredentials: [{ type: 'public-key', id: hexToBytes(id), transports: ['internal'] }],
          userVerification: 'required',
        },
      }),
    );
    if (!assertion) return false;
    const { authenticatorData } = assertion.response as AuthenticatorAssertionResponse;
    return (new DataView(authenticatorData).getUint8(FLAGS_BYTE) & USER_VERIFIED) !== 0;
  },

  forget: () => secrets.remove(CREDENTIAL),
};
