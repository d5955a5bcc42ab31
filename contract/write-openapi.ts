import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { serializeOpenApi } from './openapi';

const { values } = parseArgs({
  options: { check: { type: 'boolean' }, output: { type: 'string', default: 'docs/openapi.json' } },
});
const expectedText = serializeOpenApi();

if (!values.check) {
  writeFileSync(values.output, expectedText);
  console.log(`Wrote ${values.output}.`);
} else if (!existsSync(values.output) || readFileSync(values.output, 'utf8') !== expectedText) {
  console.error(`${values.output} is stale. Run "npm run openapi".`);
  process.exitCode = 1;
}
