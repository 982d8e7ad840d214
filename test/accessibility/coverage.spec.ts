import { expect, test } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import ts from 'typescript';

const CHECK_CALL = /^ +await expect\w*Accessible\(\w+, '(\w+)'/gm;

function listFiles(directory, pattern) {
  return readdirSync(directory, { recursive: true })
    .filter((path) => pattern.test(path))
    .map((path) => join(directory, path));
}

/** Lists the keys of the route types declared in the file at `path`. */
function listRouteNames(path) {
  const { statements } = ts.createSourceFile(path, readFileSync(path, 'utf8'), ts.ScriptTarget.Latest);
  return statements
    .filter((statement) => ts.isTypeAliasDeclaration(statement) && statement.name.text.endsWith('Routes'))
    .flatMap(({ type }) => type.members.map(({ name }) => name.text));
}

/** Returns those of `screenNames` that no spec passes to `expectAccessible` or to a wrapper of it. */
function findUncheckedNames(screenNames) {
  const checkedNames = listFiles('test', /\.spec\.ts$/)
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(CHECK_CALL)])
    .map(([, screenName]) => screenName);
  return screenNames.filter((screenName) => !checkedNames.includes(screenName));
}

test('every route has an accessibility check', () => {
  const routeNames = listFiles('frontend/src/screens', /routes\.ts$/).flatMap(listRouteNames);
  expect(routeNames).toContain('MyDay');
  expect(findUncheckedNames(routeNames)).toEqual([]);
});

test('every sheet and dialog component has an accessibility check', () => {
  const paths = listFiles('frontend/src', /\w(Sheet|Dialog)\.tsx$/);
  const componentNames = paths.map((path) => basename(path, '.tsx'));
  expect(componentNames).toContain('ActionSheet');
  expect(findUncheckedNames(componentNames)).toEqual([]);
});
