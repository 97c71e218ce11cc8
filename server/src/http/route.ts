import type { Readable } from 'node:stream';
import type { Endpoint, OperationId } from '@einvoice/core/api/endpoints';
import type {
  BodyOf,
  OperationWith,
  ParamsOf,
  QueryOf,
  ReplyOf,
} from '@einvoice/core/api/operation';
import type { Page } from '@einvoice/core/api/page';
import type { FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import type { Context } from '../context';
import type { Shape } from './shapes';

export type RequestTo<Id extends OperationId> = FastifyRequest<{
  Params: ParamsOf<Id>;
  Querystring: QueryOf<Id>;
  Body: BodyOf<Id, Buffer | undefined>;
}>;

/** The JSON text of a `Value`, written as it is read. Only the compiler sees the field. */
export type JsonStream<Value> = Readable & { value?: Value };

/** A stored row has all of a reply's fields and more. This makes it an error to send one unmapped. */
type Mapped<Reply> = Reply extends object
  ? Reply & { sellerId?: never } & (Reply extends Page<infer Item> ? Page<Mapped<Item>> : unknown)
  : Reply;

type Result<Id extends OperationId> =
  Mapped<ReplyOf<Id, Readable | string>> | JsonStream<ReplyOf<Id>>;

/** A part of the request must have a shape if the endpoint takes it, and none otherwise. */
type Checked<Part extends string, Type> = Type extends object
  ? Record<Part, Shape<Type>>
  : Partial<Record<Part, undefined>>;

interface Handler<Id extends OperationId> {
  /** One line for the API reference. It is not in core's table, which the app has to download. */
  summary: string;
  /** The body that the API reference offers to send. */
  example?: BodyOf<Id>;
  /** Media types that an upload may have besides its endpoint's. */
  otherTypes?: string[];
  /** The upload is not held in memory. The handler reads it from `request.raw`, and limits its size. */
  streamed?: boolean;
  options?: Pick<RouteShorthandOptions, 'bodyLimit' | 'exposeHeadRoute' | 'preValidation'>;
  handle: (
    context: Context,
    request: RequestTo<Id>,
    reply: FastifyReply,
  ) => Result<Id> | Promise<Result<Id>>;
}

/** The server's side of a row in core's `ENDPOINTS`. */
export type Route<Id extends OperationId> = Handler<Id> &
  Checked<'query', QueryOf<Id>> &
  Checked<'body', BodyOf<Id, undefined>>;

export type Routes<Ids extends OperationId = OperationId> = { [Id in Ids]: Route<Id> };

export type SectionRoutes<Name extends Endpoint['section']> = Routes<
  OperationWith<{ section: Name }>
>;
