import { writeFileSync } from 'node:fs';
import { buildOpenApiDocument } from './support/openApi';

writeFileSync('docs/openapi.json', `${JSON.stringify(buildOpenApiDocument(), null, 1)}\n`);
