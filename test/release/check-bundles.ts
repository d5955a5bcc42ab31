// Run with tsx after `npm run export:native`.
import path from 'node:path';
import { findBundleViolations } from './bundle-violations';

const violations = findBundleViolations(path.join(__dirname, '../../dist'));

if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exitCode = 1;
} else {
  console.log('Neither bundle contains a test login or a file of dev/, test/ or bench/.');
}
