import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const REPOSITORY_ROOT = path.join(__dirname, '../..');
// dev/ is absent, which shows that a release does not need it.
const COPIED_PATHS = [
  'app.config.ts',
  'package.json',
  'tsconfig.json',
  'assets',
  'constants',
  'i18n',
  'native',
  'plugins',
  'types',
];

interface BuildVariables {
  AGENCY_CONFIG: string | undefined;
  BUILD_NUMBER?: string;
}

/** A temporary copy of the project, so that ios/ and android/ never appear in the repository. */
export function createProjectCopy() {
  const projectRoot = mkdtempSync(path.join(tmpdir(), 'workline-prebuild-'));
  for (const name of COPIED_PATHS) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectRoot, name), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(projectRoot, 'node_modules'), 'junction');

  function listFiles(platform: 'ios' | 'android'): string[] {
    return readdirSync(path.join(projectRoot, platform), { recursive: true, encoding: 'utf8' });
  }

  /** Throws with the CLI's error output when the command fails. */
  function runExpo(cliArguments: string[], variables: BuildVariables) {
    execFileSync(process.execPath, ['node_modules/expo/bin/cli', ...cliArguments], {
      cwd: projectRoot,
      env: { ...process.env, ...variables, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    });
  }

  return {
    listFiles,
    runExpo,

    runPrebuild(variables: BuildVariables) {
      runExpo(['prebuild', '--no-install', '--template', './node_modules/expo/template.tgz'], variables);
    },

    writeEnvFile: (contents: string) => writeFileSync(path.join(projectRoot, '.env'), contents),

    /** Looks the file up by `pathSuffix`, because directory names depend on the agency. */
    readFile(platform: 'ios' | 'android', pathSuffix: string): string {
      const filePath = listFiles(platform).find((candidate) => candidate.endsWith(pathSuffix));
      if (!filePath) throw new Error(`No file in ${platform}/ ends with ${pathSuffix}.`);
      return readFileSync(path.join(projectRoot, platform, filePath), 'utf8');
    },

    delete: () => rmSync(projectRoot, { recursive: true }),
  };
}

export type ProjectCopy = ReturnType<typeof createProjectCopy>;
