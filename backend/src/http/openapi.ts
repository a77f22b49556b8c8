import { ERROR_STATUS, routes, type Route } from '@estate-pass/contract';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { AnyObjectSchema } from 'yup';

/** yup gives every object a default of its own, which would hide a missing field. */
export function jsonSchema(schema: AnyObjectSchema): object {
  const withoutDefaults = (key: string, value: unknown): unknown =>
    key === 'default' ? undefined : value;
  return JSON.parse(JSON.stringify(convertSchema(schema), withoutDefaults)) as object;
}

const json = (schema: object) => ({ 'application/json': { schema } });
const parameter = (name: string, place: string) => ({
  name,
  in: place,
  required: place === 'path',
  schema: { type: 'string' },
});

function operation(name: string, route: Route): object {
  return {
    operationId: name,
    summary: route.summary,
    tags: [route.role],
    security: route.role === 'public' ? [] : [{ session: [] }],
    parameters: [
      ...(route.path.includes(':id') ? [parameter('id', 'path')] : []),
      ...Object.keys(route.query?.fields ?? {}).map((field) => parameter(field, 'query')),
      ...(route.replays ? [parameter('Idempotency-Key', 'header')] : []),
    ],
    requestBody: route.body && { content: json(jsonSchema(route.body)) },
    responses: {
      200: { description: 'Done', content: json(jsonSchema(route.reply)) },
      default: { $ref: '#/components/responses/Refused' },
    },
  };
}

const ERROR = {
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: { type: 'string', enum: Object.keys(ERROR_STATUS) },
    message: { type: 'string' },
    details: { type: 'object' },
  },
};

export function openApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries<Route>(routes)) {
    (paths[route.path.replace(':id', '{id}')] ??= {})[route.method.toLowerCase()] = operation(
      name,
      route,
    );
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Estate Pass', version: '1' },
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: {
        Refused: {
          description: 'Refused',
          content: json({ type: 'object', required: ['error'], properties: { error: ERROR } }),
        },
      },
    },
  };
}
