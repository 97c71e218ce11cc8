// Hermes has these, as browsers do, but React Native's types leave them out.

declare class TextDecoder {
  decode(bytes: ArrayBuffer | Uint8Array): string;
}

declare class TextEncoder {
  encode(text: string): Uint8Array<ArrayBuffer>;
}

declare function atob(base64: string): string;
declare function btoa(binary: string): string;
