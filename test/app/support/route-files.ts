import { readdirSync } from 'node:fs';
import { join, sep } from 'node:path';

export const APP_DIRECTORY = join(__dirname, '../../../app');

/** Returns POSIX paths relative to app/, layouts included. */
export function listRouteFiles(): string[] {
  return readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx'))
    .map((path) => path.replaceAll(sep, '/'));
}
