import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { serializeOpenApi } from '@/contract/openapi';
import { getRoute, ROUTE_NAMES } from '@/contract/routes';
import { runScript } from './run-script';

const text = serializeOpenApi();
const { paths, components } = JSON.parse(text);

it('has one operationId per route', () => {
  const operationIds = ROUTE_NAMES.map(getRoute).map(
    ({ method, path }) => paths[path][method.toLowerCase()].operationId,
  );
  expect(new Set(operationIds).size).toBe(ROUTE_NAMES.length);
});

it('references exactly the component schemas that it defines', () => {
  const referencedNames = [...text.matchAll(/#\/components\/schemas\/(\w+)/g)].map((match) => match[1]);
  expect(new Set(referencedNames)).toEqual(new Set(Object.keys(components.schemas)));
});

it('allows unknown fields', () => {
  expect(text).not.toContain('additionalProperties');
});

it('declares the path and header parameters of an idempotent route', () => {
  expect(paths['/threads/{id}/messages'].post.parameters).toMatchObject([
    { name: 'id', in: 'path', required: true },
    { name: 'Idempotency-Key', in: 'header', required: true },
  ]);
});

it('requires no token for feedback', () => {
  expect(paths['/feedback'].post.security).toEqual([]);
});

describe('--check', () => {
  let outputDirectory: string;
  let outputPath: string;

  beforeEach(() => {
    outputDirectory = mkdtempSync(join(tmpdir(), 'workline-openapi-'));
    outputPath = join(outputDirectory, 'openapi.json');
  });
  afterEach(() => rmSync(outputDirectory, { recursive: true }));

  function runGenerator(...args: string[]) {
    return runScript('contract/write-openapi.ts', ['--output', outputPath, ...args]);
  }

  it('passes on a freshly written file', async () => {
    await runGenerator();
    expect((await runGenerator('--check')).exitCode).toBe(0);
  });

  it('fails on a stale file', async () => {
    writeFileSync(outputPath, text.replace('jobTitle', 'title'));
    expect(await runGenerator('--check')).toEqual({
      exitCode: 1,
      output: expect.stringContaining('is stale'),
    });
  });
});
