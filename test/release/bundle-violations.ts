import { readFileSync } from 'node:fs';
import path from 'node:path';
import { TEST_LOGINS } from '@/dev/backend/test-logins';

const PLATFORMS = ['ios', 'android'] as const;
const ENTRY_SOURCE = '/index.ts';
const TOOLING_SOURCE = /^\/(dev|test|bench)\//;
const CREDENTIALS = Object.values(TEST_LOGINS).flatMap(({ username, password }) => [username, password]);

function inspectBundle(bundlePath: string): string[] {
  const bundle = readFileSync(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  // With another path format, TOOLING_SOURCE would match nothing and the check would pass vacuously.
  if (!sources.includes(ENTRY_SOURCE)) return [`the source map does not list ${ENTRY_SOURCE}`];
  return [
    ...sources.filter((source) => TOOLING_SOURCE.test(source)).map((source) => `contains ${source}`),
    // Hermes bytecode stores ASCII strings verbatim.
    ...CREDENTIALS.filter((text) => bundle.includes(text)).map((text) => `contains the test login "${text}"`),
  ];
}

/** Returns one line for each development file or test login in the output of `expo export`. */
export function findBundleViolations(exportDirectory: string): string[] {
  const { fileMetadata } = JSON.parse(readFileSync(path.join(exportDirectory, 'metadata.json'), 'utf8'));
  return PLATFORMS.flatMap((platform) =>
    inspectBundle(path.join(exportDirectory, fileMetadata[platform].bundle)).map(
      (violation) => `${platform}: ${violation}`,
    ),
  );
}
