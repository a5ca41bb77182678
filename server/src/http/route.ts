import type { Request, RequestHandler } from 'express';
import { z } from 'zod';

import type { Dependencies } from '../dependencies.js';
import type { Session } from '../modules/auth/session.repository.js';
import type { ErrorCode } from './apiError.js';
import { parseInput } from './validation.js';

interface SessionByAccess {
  public: null;
  /** A guest is served too, but a token that is sent must be valid. */
  optional: Session | null;
  user: Session;
}

export type Access = keyof SessionByAccess;

export interface RouteDeclaration {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express syntax: `/spaces/:id`. */
  path: string;
  operationId: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** Keyed by lower-case header name. */
  headers?: z.ZodObject;
  body?: z.ZodType;
  /** Also accepts multipart/form-data: `parser` fills `request.body` and `request.file`. */
  multipart?: { schema: z.ZodType; parser: RequestHandler };
  /** Without a response schema, the route answers 204. */
  response?: z.ZodType;
  status?: 201;
  /** The codes that the handler throws, for the OpenAPI document. */
  errors?: ErrorCode[];
}

type OutputOf<Schema, Fallback = undefined> = Schema extends z.ZodType ? z.output<Schema> : Fallback;

interface RouteInput<Declaration extends RouteDeclaration> {
  session: SessionByAccess[Declaration['access']];
  params: OutputOf<Declaration['params']>;
  query: OutputOf<Declaration['query']>;
  headers: OutputOf<Declaration['headers']>;
  body: OutputOf<Declaration['body']>;
  request: Request;
}

type RouteHandler<Declaration extends RouteDeclaration> = (
  input: RouteInput<Declaration>,
  dependencies: Dependencies,
) => Promise<OutputOf<Declaration['response'], unknown>>;

export interface Route {
  declaration: RouteDeclaration;
  handleRequest(request: Request, session: Session | null, dependencies: Dependencies): Promise<unknown>;
}

export function getSuccessStatus(declaration: RouteDeclaration): number {
  return declaration.status ?? (declaration.response ? 200 : 204);
}

const unusedInputSchema = z.unknown();

/** One declaration gives a route its validation, its handler's types and its OpenAPI entry. */
export function defineRoute<const Declaration extends RouteDeclaration>(
  declaration: Declaration,
  handler: RouteHandler<Declaration>,
): Route {
  return {
    declaration,
    handleRequest(request, session, dependencies): Promise<unknown> {
      const parsePart = (part: 'params' | 'query' | 'headers' | 'body'): unknown =>
        parseInput(declaration[part] ?? unusedInputSchema, request[part] ?? {}, part);
      const input = {
        session,
        params: parsePart('params'),
        query: parsePart('query'),
        headers: parsePart('headers'),
        body: parsePart('body'),
        request,
      };
      // TypeScript cannot evaluate RouteInput for an unresolved Declaration; each part was parsed above.
      return handler(input as RouteInput<Declaration>, dependencies);
    },
  };
}
