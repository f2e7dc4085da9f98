import {z} from 'zod';
import {
  createDocument,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import type {Feature} from '../features/Feature.ts';
import {changeEventSchemas, connectionEventSchemas, pingEventSchema} from '../realtime/schemas.ts';
import {commonErrors} from './commonErrors.ts';
import type {Operation} from './operation.ts';

function createProblemSchema(features: Feature[]): z.ZodType {
  const codes = [...commonErrors.codes, ...features.flatMap(feature => feature.errorCodes ?? [])];
  const code = z.enum([...new Set(codes)].sort()).meta({id: 'ProblemCode'});
  const fieldError = z
    .object({field: z.string(), code, detail: z.string()})
    .meta({id: 'FieldError'});
  return z
    .object({
      type: z.string(),
      title: z.string(),
      status: z.int(),
      code,
      detail: z.string(),
      errors: z.array(fieldError),
    })
    .meta({id: 'Problem'});
}

function describeRequestBody({
  body,
  rawBodies = {},
}: Operation): ZodOpenApiOperationObject['requestBody'] {
  const schemas = Object.entries(body ? {'application/json': body} : rawBodies);
  const content: ZodOpenApiContentObject = Object.fromEntries(
    schemas.map(([mediaType, schema]) => [mediaType, {schema}]),
  );
  return schemas.length > 0 ? {required: true, content} : undefined;
}

function describeSuccess({response, fileTypes, status}: Operation): ZodOpenApiResponsesObject {
  if (response) {
    return {
      [status ?? 200]: {description: 'Success', content: {'application/json': {schema: response}}},
    };
  }
  if (fileTypes) {
    const schema = z.string().meta({format: 'binary'});
    return {
      200: {
        description: 'The file',
        content: Object.fromEntries(fileTypes.map(type => [type, {schema}])),
      },
    };
  }
  return {[status ?? 204]: {description: 'Success'}};
}

function describeOperation(
  operation: Operation,
  tag: string,
  problemSchema: z.ZodType,
): ZodOpenApiOperationObject {
  const {operationId, summary, access, params, query, problemExtensions} = operation;
  const errorSchema = problemExtensions
    ? problemSchema.or(problemSchema.and(problemExtensions))
    : problemSchema;
  return {
    operationId,
    summary,
    tags: [tag],
    description: access === 'public' ? 'Needs no bearer token.' : `Roles: ${access.join(', ')}.`,
    security: access === 'public' ? [] : [{bearerToken: []}],
    requestParams: {...(params && {path: params}), ...(query && {query})},
    requestBody: describeRequestBody(operation),
    responses: {
      ...describeSuccess(operation),
      default: {description: 'Error', content: {'application/problem+json': {schema: errorSchema}}},
    },
  };
}

export function createOpenApiDocument(features: Feature[]): ReturnType<typeof createDocument> {
  const problemSchema = createProblemSchema(features);
  const paths: ZodOpenApiPathsObject = {};
  for (const {name, operations} of features) {
    for (const operation of operations) {
      paths[operation.path] = {
        ...paths[operation.path],
        [operation.method]: describeOperation(operation, name, problemSchema),
      };
    }
  }
  const serverEvents = [
    ...connectionEventSchemas,
    ...changeEventSchemas,
    ...features.flatMap(feature => feature.serverEvents ?? []),
  ];
  const clientEvents = features
    .flatMap(feature => feature.clientEvents ?? [])
    .map(handler => handler.schema);

  return createDocument(
    {
      openapi: '3.1.0',
      info: {title: 'Runboard API', version: '1.0.0'},
      paths,
      components: {
        securitySchemes: {bearerToken: {type: 'http', scheme: 'bearer'}},
        // OpenAPI cannot describe a socket, so its frames are registered as unused responses.
        responses: {
          ClientFrame: {
            description: 'A frame sent to /ws',
            content: {
              'application/json': {
                schema: z.union([pingEventSchema, ...clientEvents]).meta({id: 'ClientEvent'}),
              },
            },
          },
          ServerFrame: {
            description: 'A frame received from /ws',
            content: {
              'application/json': {schema: z.union(serverEvents).meta({id: 'ServerEvent'})},
            },
          },
        },
      },
    },
    // A named schema is one component, whether it appears in requests, responses or both.
    {outputIdSuffix: ''},
  );
}
