// Expo transpiles only this file. tsx loads the TypeScript modules that it imports.
import 'tsx/cjs';
import { existsSync } from 'node:fs';
import path from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { readAgency } from './plugins/agency/read-agency';
import { createAppConfig } from './plugins/create-app-config';

export default function getConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // `expo export` evaluates this file before it loads .env itself.
  const envPath = path.join(projectRoot, '.env');
  if (existsSync(envPath)) process.loadEnvFile(envPath);

  const agencyPath = process.env.AGENCY_CONFIG;
  if (!agencyPath) {
    throw new Error(
      'AGENCY_CONFIG is not set. Set it to the path of the agency configuration (docs/adopting.md).',
    );
  }
  const buildNumber = process.env.BUILD_NUMBER ?? '1';
  if (!/^[1-9]\d*$/.test(buildNumber)) {
    throw new Error(`BUILD_NUMBER must be a positive integer, but is "${buildNumber}".`);
  }
  const agency = readAgency(path.resolve(projectRoot, agencyPath));
  return createAppConfig({ agency, projectRoot, buildNumber: Number(buildNumber) });
}
