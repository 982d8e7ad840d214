import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { api, hasBody, refusalReply, REFUSALS, type Endpoint, type Endpoints } from '@dagsro/contract';
import { z } from 'zod';

const toJsonContent = (schema: z.ZodType) => ({ content: { 'application/json': { schema } } });
const refusal = toJsonContent(refusalReply.meta({ id: 'Refusal' }));

const CALLER_DESCRIPTIONS = {
  anyone: 'anyone',
  tokenHolder: 'anyone with a token, also before a required password change',
  signedIn: 'anyone who is signed in',
};

function buildRouteConfig(subject: string, name: string, endpoint: Endpoint): RouteConfig {
  const { path, summary, who, tool, input, reply, refusals = [] } = endpoint;
  const pickFields = (inPath: boolean) =>
    z.object(
      Object.fromEntries(
        Object.entries(input.shape).filter(([field]) => path.split('/').includes(`:${field}`) === inPath),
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
