import { useStores } from './stores';

// Codes that are scanned between sales wait here until the form opens.
const waiting: string[] = [];

export const holdScannedCode = (code: string): void => void waiting.push(code);

export const takeScannedCodes = (): string[] => waiting.splice(0);

// They must not reach another shop's form.
useStores.subscribe(takeScannedCodes);
