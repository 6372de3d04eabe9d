import { errorBody } from '@petri/contract/fields';
import { uploadMedia } from '@petri/contract/media';
import { apiBase, type Route } from '@petri/contract/route';
import * as z from 'zod';
import packageInfo from '../../../package.json';

type Schema = z.core.JSONSchema.JSONSchema;

function schemaOf(shape: z.ZodType, io: 'input' | 'output'): Schema {
  const { $schema, ...schema } = z.toJSONSchema(shape, { io, unrepresentable: 'any' });
  return schema;
}

function parametersOf(shape: z.ZodType | undefined, place: 'path' | 'query'): object[] {
  const { properties = {}, required = [] } = shape ? schemaOf(shape, 'input') : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

const json = (schema: Schema): object => ({ 'application/json': { schema } });
const fileForm = {
  type: 'object',
  required: ['file'],
  properties: { file: { type: 'string', format: 'binary' } },
};

function operationOf(route: Route): object {
  const content =
    route === uploadMedia
      ? { 'multipart/form-data': { schema: fileForm } }
      : route.body && json(schemaOf(route.body, 'input'));
  const success = route.response
    ? { 200: { description: 'Success', content: json(schemaOf(route.response, 'output')) } }
    : { [route.method === 'GET' ? 200 : 204]: { description: 'Success' } };
  return {
    summary: route.summary,
    'x-access': route.access,
    security: route.access === 'public' ? [{}, { session: [] }] : [{ session: [] }],
    parameters: [...parametersOf(route.params, 'path'), ...parametersOf(route.query, 'query')],
    requestBody: content && { required: true, content },
    responses: {
      ...success,
      default: { description: 'Error', content: json({ $ref: '#/components/schemas/Error' }) },
    },
  };
}

export function openApiDocument(routes: Route[]): Record<string, unknown> {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = operationOf(route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Petri', version: packageInfo.version },
    servers: [{ url: apiBase }],
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      schemas: { Error: schemaOf(errorBody, 'output') },
    },
    paths,
  };
}
