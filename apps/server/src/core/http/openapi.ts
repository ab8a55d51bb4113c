import { ErrorBody, ROUTES, type Route } from '@qaris/contract';
import * as z from 'zod';
import manifest from '../../../package.json';

const FILE_FORM = {
  type: 'object',
  required: ['file'],
  properties: { file: { type: 'string', format: 'binary' } },
};

export function openApiDocument(publicUrl: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries<Route>(ROUTES)) {
    const operations = (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[route.method.toLowerCase()] = operation(name, route);
  }
  return {
    openapi: '3.0.3',
    info: { title: 'Qaris API', version: manifest.version },
    servers: [{ url: publicUrl }],
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      schemas: { Error: jsonSchema(ErrorBody, 'output') },
    },
    paths,
  };
}

function operation(operationId: string, route: Route): object {
  const form = route.takesFile && { 'multipart/form-data': { schema: FILE_FORM } };
  const content = route.body ? json(jsonSchema(route.body, 'input')) : form;
  return {
    operationId,
    summary: route.summary,
    description: `Access: ${route.access}.`,
    security: route.access === 'anyone' ? [{}, { token: [] }] : [{ token: [] }],
    parameters: parameters(route),
    requestBody: content && { required: true, content },
    responses: {
      ...(route.output
        ? { 200: { description: 'Done', content: json(jsonSchema(route.output, 'output')) } }
        : { 204: { description: 'Done' } }),
      default: { description: 'Refused', content: json({ $ref: '#/components/schemas/Error' }) },
    },
  };
}

function parameters({ path, query }: Route): object[] {
  const { properties = {}, required = [] } = query ? jsonSchema(query, 'input') : {};
  return [
    ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: { type: 'string', format: 'uuid' },
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
  ];
}

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.JSONSchema {
  return z.toJSONSchema(schema, { target: 'openapi-3.0', io });
}

function json(schema: object): object {
  return { 'application/json': { schema } };
}
