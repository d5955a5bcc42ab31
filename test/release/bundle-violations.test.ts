import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { TEST_LOGINS } from '@/dev/backend/test-logins';
import { findBundleViolations } from './bundle-violations';

const exportDirectory = mkdtempSync(path.join(tmpdir(), 'workline-export-'));

function writeBundle(platform: string, sources: string[], code = '') {
  writeFileSync(path.join(exportDirectory, `${platform}.hbc`), code);
  writeFileSync(path.join(exportDirectory, `${platform}.hbc.map`), JSON.stringify({ sources }));
}

beforeEach(() => {
  const fileMetadata = { ios: { bundle: 'ios.hbc' }, android: { bundle: 'android.hbc' } };
  writeFileSync(path.join(exportDirectory, 'metadata.json'), JSON.stringify({ fileMetadata }));
  writeBundle('ios', ['/index.ts']);
  writeBundle('android', ['/index.ts']);
});

afterAll(() => rmSync(exportDirectory, { recursive: true }));

test("accepts a library's own dev directory", () => {
  writeBundle('ios', ['/index.ts', '/node_modules/library/dev/index.js']);

  expect(findBundleViolations(exportDirectory)).toEqual([]);
});

test.each(['/dev/agency.json', '/test/fake.ts', '/bench/main.ts'])('reports %s', (source) => {
  writeBundle('android', ['/index.ts', source]);

  expect(findBundleViolations(exportDirectory)).toEqual([`android: contains ${source}`]);
});

test('reports a test login', () => {
  const { password } = TEST_LOGINS.busy;
  writeBundle('ios', ['/index.ts'], `signIn("${password}")`);

  expect(findBundleViolations(exportDirectory)).toEqual([`ios: contains the test login "${password}"`]);
});

test('reports a source map in an unexpected path format', () => {
  writeBundle('ios', ['/home/ci/workline/index.ts']);

  expect(findBundleViolations(exportDirectory)).toEqual(['ios: the source map does not list /index.ts']);
});
