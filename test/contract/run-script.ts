import { execFile } from 'node:child_process';

/** Asynchronous, because the script may call a backend that runs in this process. */
export function runScript(
  path: string,
  args: string[],
): Promise<{ exitCode: number | null; output: string }> {
  return new Promise((resolve) => {
    const child = execFile(process.execPath, ['--import', 'tsx', path, ...args], (_, stdout, stderr) => {
      resolve({ exitCode: child.exitCode, output: stdout + stderr });
    });
  });
}
