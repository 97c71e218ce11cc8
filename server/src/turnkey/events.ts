import { isTurnkeysOwn, joinFaults, type Fault } from './verdict';

/** A row of Turnkey's event log. */
export interface TurnkeyEvent {
  /** That of its document's row in the message log. Null if it carries only its batch's UUID. */
  key: string | null;
  uuid: string | null;
  errorcode: string | null;
  text: string;
  /** How many documents of its batch have failed. */
  failures: number;
}

/** The column has Turnkey's own code. A more telling one may lie inside the text. */
function faultIn({ errorcode, text }: TurnkeyEvent): Fault {
  const inner = /(?<=\[)E?\d{4,5}(?=\])|\bE(?!0402|0501)\d{4}\b/.exec(text)?.[0];
  return {
    code: inner ?? (errorcode || null),
    reason: text.replace(`[${inner}]`, '').trim() || null,
  };
}

const isTelling = ({ code }: Fault): boolean => code !== null && !isTurnkeysOwn(code);

/** The first coded event is the cause. Later ones are its aftermath, such as a file left on the server. */
const firstCause = (faults: Fault[]): Fault | null =>
  faults.find(isTelling) ?? faults.find(({ code }) => code) ?? faults[0] ?? null;

function faultOfBatch(events: TurnkeyEvent[]): Fault | null {
  const faults = events.map(faultIn);
  const mayBeNeighbours = events.some(({ failures }) => failures > 1);
  return (mayBeNeighbours && joinFaults(faults.filter(isTelling))) || firstCause(faults);
}

/** Takes events oldest first, and gives a function that says why a document failed. */
export function faultFinder(
  events: TurnkeyEvent[],
): (document: Pick<TurnkeyEvent, 'key' | 'uuid'>) => Fault | null {
  const byDocument = Map.groupBy(events, ({ key }) => key);
  const byBatch = Map.groupBy(byDocument.get(null) ?? [], ({ uuid }) => uuid);
  const batchFaults = new Map([...byBatch].map(([uuid, its]) => [uuid, faultOfBatch(its)]));
  return ({ key, uuid }) =>
    firstCause((byDocument.get(key) ?? []).map(faultIn).concat(batchFaults.get(uuid) ?? []));
}
