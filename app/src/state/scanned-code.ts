import { useStores } from './stores';

// A carrier or donation code that is scanned between sales waits here until the form opens.
let waiting: string | undefined;

// It must not reach another shop's form.
useStores.subscribe(() => (waiting = undefined));

export function holdScannedCode(code: string): void {
  waiting = code;
}

export function takeScannedCode(): string | undefined {
  const code = waiting;
  waiting = undefined;
  return code;
}
