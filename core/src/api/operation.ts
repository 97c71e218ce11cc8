import type { ENDPOINTS, OperationId } from './endpoints';
import type { Page } from './page';
import type { ApiTypes, TypeName } from './types';

// What each operation takes and gives, as types that are worked out from its row in `ENDPOINTS`.

export type EndpointOf<Id extends OperationId> = (typeof ENDPOINTS)[Id];

/** The operations whose rows have these fields, such as `{ file: string }`. */
export type OperationWith<Fields> = {
  [Id in OperationId]: EndpointOf<Id> extends Fields ? Id : never;
}[OperationId];

type NamesIn<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | NamesIn<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamName<Id extends OperationId = OperationId> = NamesIn<EndpointOf<Id>['path']>;

export type ParamsOf<Id extends OperationId> = Record<ParamName<Id>, string>;

export type QueryOf<Id extends OperationId> =
  EndpointOf<Id> extends { query: infer Name extends TypeName } ? ApiTypes[Name] : undefined;

/** `File` is how the server or the client holds a file. */
export type BodyOf<Id extends OperationId, File = never> =
  EndpointOf<Id> extends { body: infer Name extends TypeName }
    ? ApiTypes[Name]
    : EndpointOf<Id> extends { upload: string }
      ? File
      : undefined;

// eslint-disable-next-line @typescript-eslint/no-invalid-void-type -- It ends up as a return type.
type NoContent = void;

export type ReplyOf<Id extends OperationId, File = never> =
  EndpointOf<Id> extends { reply: infer Name extends TypeName }
    ? ApiTypes[Name]
    : EndpointOf<Id> extends { pageOf: infer Name extends TypeName }
      ? Page<ApiTypes[Name]>
      : EndpointOf<Id> extends { file: string }
        ? File
        : NoContent;

type Below<Folder extends string, Path> = Path extends `${Folder}/${infer Name}` ? Name : never;

/** The names of the files that are served below a path. */
export type FileBelow<Folder extends string> = Below<
  Folder,
  EndpointOf<OperationWith<{ file: string }>>['path']
>;
