import path from 'node:path';
import { runExpo, runScript } from './run-expo';

runScript(() => runExpo(path.join(__dirname, '..'), ['export', '--platform', 'web']));
