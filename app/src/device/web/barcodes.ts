import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

// Left alone, the library fetches its decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

// Plain `code_39` expands Full ASCII pairs, and would read the mobile barcode /ABCDEFG as !BCDEFG.
const detector = new BarcodeDetector({
  formats: ['code_39_standard', 'qr_code', 'ean_13', 'ean_8', 'upc_a', 'upc_e', 'code_128'],
});

export async function readCodes(video: HTMLVideoElement): Promise<string[]> {
  return (await detector.detect(video)).map((code) => code.rawValue);
}
