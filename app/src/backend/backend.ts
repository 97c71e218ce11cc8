import { ENDPOINTS, OPERATION_IDS, type OperationId } from '@einvoice/core/api/endpoints';
import type {
  BodyOf,
  EndpointOf,
  OperationWith,
  ParamsOf,
  QueryOf,
  ReplyOf,
} from '@einvoice/core/api/operation';
import type { NamedFile } from '../device/device';

/** `Fields`, if the operation's row in `ENDPOINTS` is like `Row`. */
type If<Id extends OperationId, Row, Fields> = EndpointOf<Id> extends Row ? Fields : unknown;

/** The parameters of the path, and whichever of a query, a body and an idempotency key it takes. */
type Input<Id extends OperationId> = ParamsOf<Id> &
  Pick<AnyInput, 'seller'> &
  If<Id, { query: string }, { query?: QueryOf<Id> }> &
  If<Id, { body: string } | { upload: string }, { body: BodyOf<Id, NamedFile> }> &
  If<Id, { idempotencyKey: string }, { key: string }>;

type Operation<Id extends OperationId> = (input: Input<Id>) => Promise<ReplyOf<Id, NamedFile>>;

/** A method for each of core's `ENDPOINTS`. A call rejects with core's `Refusal` or a `NoAnswer`. */
export type Backend = { [Id in OperationId]: Operation<Id> };

/** What any operation may be given. */
export interface AnyInput {
  query?: object;
  body?: object;
  key?: string;
  /** A tax ID, for a call about another seller than the one that is shown. */
  seller?: string;
  [pathParameter: string]: unknown;
}

/** A backend that hands every call to one function. */
export function backendOf(call: (id: OperationId, input: AnyInput) => Promise<unknown>): Backend {
  const methods: Partial<Record<OperationId, unknown>> = {};
  for (const id of OPERATION_IDS) methods[id] = (input: AnyInput) => call(id, input);
  return methods as Backend;
}

type FilePath = EndpointOf<OperationWith<{ file: string }>>['path'];

/** Each file has an operation of its own. This finds it by its path. */
export const fileAt = <Path extends FilePath>(path: Path): OperationWith<{ path: Path }> =>
  OPERATION_IDS.find((id) => ENDPOINTS[id].path === path) as OperationWith<{ path: Path }>;
