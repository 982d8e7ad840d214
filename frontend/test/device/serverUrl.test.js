import { transformFileSync } from '@babel/core';
import { join } from 'node:path';

function compileEntry(envName, address) {
  const cwd = join(__dirname, '../..');
  jest.replaceProperty(process, 'env', { ...process.env, DAGSRO_SERVER_URL: address });
  return transformFileSync(join(cwd, 'index.ts'), { cwd, envName }).code;
}

afterEach(() => jest.restoreAllMocks());

test.each([undefined, '', 'dagsro.invalid', 'http://dagsro.invalid'])('a release refuses %p', (address) => {
  expect(() => compileEntry('production', address)).toThrow('Set DAGSRO_SERVER_URL');
});

test('the address is written in without spaces or a closing slash', () => {
  expect(compileEntry('production', ' HTTPS://Dagsro.invalid/api/ ')).toContain(
    '"https://dagsro.invalid/api"',
  );
});

test('a debug build may use plain HTTP', () => {
  expect(compileEntry('development', 'http://localhost:3000')).toContain('"http://localhost:3000"');
});
