import type { components, paths } from './schema';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } } ? Body : never;

export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];

export type QueryParams<Path extends keyof paths> = paths[Path] extends {
  get: { parameters: { query?: infer Params } };
}
  ? Params
  : never;

export type RequestBody<Path extends keyof paths, Verb extends Method> = paths[Path][Verb] extends {
  requestBody?: infer Request;
}
  ? JsonContent<Request>
  : never;

export type ResponseBody<Path extends keyof paths, Verb extends Method = 'get'> = paths[Path][Verb] extends {
  responses: infer Responses;
}
  ? JsonContent<Responses[keyof Responses & (200 | 201)]>
  : never;
