import type {Request, Response} from 'express';
import type {z} from 'zod';
import type {Dependencies} from '../dependencies.ts';
import type {Principal, Role} from './principal.ts';

type Access = 'public' | readonly Role[];

interface OperationInput<Params, Query, Body, Caller> {
  params: Params;
  query: Query;
  body: Body;
  principal: Caller;
  request: Request;
  response: Response;
}

/** One HTTP operation. Its schemas give validation, the handler's types and the OpenAPI entry. */
export interface Operation<
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
  Allowed extends Access = Access,
> {
  /** Also the name of the app's generated request function. */
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** OpenAPI syntax, such as `/bookings/{id}`. */
  path: string;
  summary: string;
  access: Allowed;
  params?: z.ZodType<Params> & z.ZodObject;
  query?: z.ZodType<Query> & z.ZodObject;
  body?: z.ZodType<Body>;
  /** Documents request bodies that the handler reads itself, by media type. */
  rawBodies?: Record<string, z.ZodType>;
  /** Without `response` or `fileTypes`, the operation answers 204. */
  response?: z.ZodType<Result>;
  /** Media types of a file that the handler sends itself, as with `sendDownload`. */
  fileTypes?: string[];
  status?: 200 | 201 | 202;
  /** Extra members of this operation's 422 response. */
  problemExtensions?: z.ZodObject;
  handle(
    input: OperationInput<Params, Query, Body, Allowed extends 'public' ? null : Principal>,
    dependencies: Dependencies,
  ): Promise<NoInfer<Result>>;
}

/** Infers the handler's types from the schemas. */
export function defineOperation<const Allowed extends Access, Params, Query, Body, Result = void>(
  operation: Operation<Params, Query, Body, Result, Allowed>,
): Operation {
  return operation;
}
