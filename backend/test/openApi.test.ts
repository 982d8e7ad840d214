import { expect, test } from 'vitest';
import { buildOpenApiDocument } from '../../dev/support/openApi';
import committedDocument from '../../docs/openapi.json';

test('docs/openapi.json matches the contract (run `npm run openapi` to update it)', () => {
  expect(committedDocument).toEqual(buildOpenApiDocument());
});
