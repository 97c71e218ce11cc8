import { isTurnkeysOwn, joinRejections, type Rejection } from './verdict';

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
function rejectionIn({ errorcode, text }: TurnkeyEvent): Rejection {
  const inner = /(?<=\[)E?\d{4,5}(?=\])|\bE(?!0402|0501)\d{4}\b/.exec(text)?.[0];
  return {
    code: inner ?? (errorcode || null),
    reason: text.replace(`[${inner}]`, '').trim() || null,
  };
}

const isTelling = ({ code }: Rejection): boolean => code !== null && !isTurnkeysOwn(code);

/** The first coded event is the cause. Later ones are its aftermath, such as a file left on the server. */
const firstCause = (rejections: Rejection[]): Rejection | null =>
  rejections.find(isTelling) ?? rejections.find(({ code }) => code) ?? rejections[0] ?? null;

function rejectionOfBatch(events: TurnkeyEvent[]): Rejection | null {
  const rejections = events.map(rejectionIn);
  const mayBeNeighbours = events.some(({ failures }) => failures > 1);
  return (
    (mayBeNeighbours && joinRejections(rejections.filter(isTelling))) || firstCause(rejections)
  );
}

/** Takes events oldest first, and gives a function that says why a document failed. */
export function rejectionFinder(
  events: TurnkeyEvent[],
): (document: Pick<TurnkeyEvent, 'key' | 'uuid'>) => Rejection | null {
  const byDocument = Map.groupBy(events, ({ key }) => key);
  const byBatch = Map.groupBy(byDocument.get(null) ?? [], ({ uuid }) => uuid);
  const batchRejections = new Map([...byBatch].map(([uuid, its]) => [uuid, rejectionOfBatch(its)]));
  return ({ key, uuid }) =>
    firstCause(
      (byDocument.get(key) ?? []).map(rejectionIn).concat(batchRejections.get(uuid) ?? []),
    );
}
