import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import {
  api,
  downloadQuery,
  field,
  hasBody,
  refusalReply,
  REFUSALS,
  uploadedFile,
  uploadFields,
  type Endpoint,
  type Endpoints,
} from '@dagsro/contract';
import { z } from 'zod';

const toJsonContent = (schema: z.ZodType) => ({ content: { 'application/json': { schema } } });
const refusal = toJsonContent(refusalReply.meta({ id: 'Refusal' }));

const CALLER_DESCRIPTIONS = {
  anyone: 'anyone',
  tokenHolder: 'anyone with a token, also before a required password change',
  signedIn: 'anyone who is signed in',
};

const UPLOAD_ROUTE: RouteConfig = {
  method: 'post',
  path: '/media',
  operationId: 'media.upload',
  tags: ['media'],
  summary: 'Upload an image, an MP4 or QuickTime video, or a PDF',
  description: 'For citizen, staff, relative.',
  security: [{ token: [] }],
  request: {
    body: {
      content: {
        'multipart/form-data': {
          schema: uploadFields.extend({ file: z.string().meta({ format: 'binary' }) }),
        },
      },
    },
  },
  responses: {
    200: { description: 'OK', ...toJsonContent(uploadedFile) },
    default: { description: 'A refusal, such as 413 TOO_LARGE, 422 INVALID, 507 STORAGE_FULL', ...refusal },
  },
};

const DOWNLOAD_ROUTE: RouteConfig = {
  method: 'get',
  path: '/media/{kind}/{id}',
  operationId: 'media.download',
  tags: ['media'],
  summary: 'Download a file through a URL from media.signUrls',
  request: { params: z.object({ kind: z.enum(field.FILE_KINDS), id: field.id }), query: downloadQuery },
  responses: {
    200: { description: 'The content' },
    206: { description: 'The requested range' },
    416: { description: 'The range starts after the end of the file' },
    default: { description: 'A refusal, such as 403 FORBIDDEN for an expired or altered URL', ...refusal },
  },
};

function buildRouteConfig(subject: string, name: string, endpoint: Endpoint): RouteConfig {
  const { path, summary, who, tool, input, reply, refusals = [] } = endpoint;
  const pickFields = (inPath: boolean) =>
    z.object(
      Object.fromEntries(
        Object.entries(input.shape).filter(([key]) => path.split('/').includes(`:${key}`) === inPath),
      ),
    );
  const refusalList = refusals.map((code) => `${REFUSALS[code].status} ${code}`).join(', ');
  return {
    method: endpoint.method.toLowerCase() as RouteConfig['method'],
    path: path.replace(/:(\w+)/g, '{$1}'),
    operationId: `${subject}.${name}`,
    tags: [subject],
    summary,
    description: `For ${typeof who === 'string' ? CALLER_DESCRIPTIONS[who] : who.join(', ')}.${tool ? ` Needs the tool ${tool}.` : ''}`,
    security: who === 'anyone' ? [] : [{ token: [] }],
    request: {
      params: pickFields(true),
      ...(hasBody(endpoint) ? { body: toJsonContent(pickFields(false)) } : { query: pickFields(false) }),
    },
    responses: {
      200: { description: 'OK', ...toJsonContent(reply) },
      default: { description: refusalList ? `A refusal, such as ${refusalList}` : 'A refusal', ...refusal },
    },
  };
}

/** The contract as an OpenAPI document. */
export function buildOpenApiDocument() {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'token', { type: 'http', scheme: 'bearer' });
  registry.registerPath({
    method: 'get',
    path: '/health',
    summary: 'Answers after one database query',
    responses: { 200: { description: 'OK' } },
  });
  registry.registerPath(UPLOAD_ROUTE);
  registry.registerPath(DOWNLOAD_ROUTE);
  // Module loaders differ in the order in which they list exports.
  for (const [subject, endpoints] of Object.entries<Endpoints>(api).sort(([a], [b]) =>
    a.localeCompare(b, 'en'),
  )) {
    for (const [name, endpoint] of Object.entries(endpoints))
      registry.registerPath(buildRouteConfig(subject, name, endpoint));
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Dagsro', version: '1.0.0' },
  });
}
