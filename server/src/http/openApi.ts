import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiRequestBodyObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';

import { type ErrorCode, STATUS_BY_ERROR_CODE } from './apiError.js';
import { type Access, getSuccessStatus, type Route, type RouteDeclaration } from './route.js';

const emptySchema = z.object({});

const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)).meta({ id: 'ErrorCode' }),
      message: z.string(),
      fieldErrors: z.record(z.string(), z.string()).optional(),
      enquiryId: z.guid().optional(),
    }),
  })
  .meta({ id: 'ErrorResponse' });

const SECURITY_BY_ACCESS: Record<Access, Record<string, string[]>[]> = {
  public: [],
  optional: [{}, { bearer: [] }],
  user: [{ bearer: [] }],
};

function buildJsonContent(schema: z.ZodType): ZodOpenApiContentObject {
  return { 'application/json': { schema } };
}

function listErrorCodes({ access, params, query, body, errors }: RouteDeclaration): ErrorCode[] {
  const errorCodes = new Set(errors);
  if (params || query || body) errorCodes.add('validation_failed');
  if (body) errorCodes.add('payload_too_large');
  if (access !== 'public') errorCodes.add('unauthenticated');
  return [...errorCodes];
}

function buildResponses(declaration: RouteDeclaration): ZodOpenApiResponsesObject {
  const content = declaration.response && buildJsonContent(declaration.response);
  const errorCodes = listErrorCodes(declaration);
  const errorEntries = errorCodes.map((errorCode) => {
    const status = STATUS_BY_ERROR_CODE[errorCode];
    const description = errorCodes.filter((code) => STATUS_BY_ERROR_CODE[code] === status).join(', ');
    return [status, { description, content: buildJsonContent(errorResponseSchema) }];
  });
  const successEntry = [getSuccessStatus(declaration), { description: 'Success', content }];
  return Object.fromEntries([successEntry, ...errorEntries]);
}

function buildRequestBody({ body, multipart }: RouteDeclaration): ZodOpenApiRequestBodyObject | undefined {
  if (!body) return undefined;
  const content = buildJsonContent(body);
  if (multipart) content['multipart/form-data'] = { schema: multipart.schema };
  return { required: true, content };
}

function buildOperation(declaration: RouteDeclaration): ZodOpenApiOperationObject {
  const { params = emptySchema, query = emptySchema, headers = emptySchema } = declaration;
  return {
    operationId: declaration.operationId,
    summary: declaration.summary,
    security: SECURITY_BY_ACCESS[declaration.access],
    requestParams: { path: params, query, header: headers },
    requestBody: buildRequestBody(declaration),
    responses: buildResponses(declaration),
  };
}

/** `additionalSchemas` are published as components although no route refers to them. */
export function buildOpenApiDocument(
  routes: Route[],
  additionalSchemas: Record<string, z.ZodType>,
): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const { declaration } of routes) {
    const path = declaration.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [declaration.method]: buildOperation(declaration) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Deskari API', version: '1.0.0' },
    paths,
    components: {
      schemas: additionalSchemas,
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    },
  });
}
