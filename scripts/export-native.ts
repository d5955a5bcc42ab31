import { spawnSync } from 'node:child_process';
import path from 'node:path';

const exportArguments = ['export', '--platform', 'ios', '--platform', 'android', '--source-maps'];

if (process.platform === 'linux' && process.arch !== 'x64') {
  console.warn(
    `The Hermes compiler has no Linux ${process.arch} binary. Exporting JavaScript instead of bytecode.`,
  );
  exportArguments.push('--no-bytecode');
}

// app.config.ts stops the export when AGENCY_CONFIG is missing or invalid.
const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
  cwd: path.join(__dirname, '..'),
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
