import { spawn } from 'node:child_process';
import { once } from 'node:events';

const OFFLINE_SETTINGS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Stops the download of React Native DevTools.
  EXPO_UNSTABLE_HEADLESS: '1',
  // A lazily bundled import() from outside the project root would be a 404.
  EXPO_NO_METRO_LAZY: '1',
};

/** Runs the Expo CLI without network access and resolves to its exit code. */
export async function runExpo(
  projectRoot: string,
  cliArguments: string[],
  settings: Record<string, string> = {},
): Promise<number> {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: projectRoot,
    env: { ...process.env, ...OFFLINE_SETTINGS, ...settings },
    stdio: 'inherit',
  });
  const stopChild = (): void => void child.kill('SIGINT');
  process.once('SIGINT', stopChild).once('SIGTERM', stopChild);
  const [exitCode] = await once(child, 'exit');
  process.off('SIGINT', stopChild).off('SIGTERM', stopChild);
  return exitCode ?? 1;
}

/** Ends the process with the exit code of `main`, or with its error's message. */
export function runScript(main: () => Promise<number>): void {
  main().then(process.exit, (error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
