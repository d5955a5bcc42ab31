// Expo transpiles only this file. tsx loads the TypeScript modules that it imports.
import 'tsx/cjs';
import path from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { readAgency } from '../../plugins/agency/read-agency';
import { createAppConfig } from '../../plugins/create-app-config';

export default function getConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const agencyPath = path.resolve(projectRoot, '../..', process.env.AGENCY_CONFIG ?? 'dev/agency.json');
  return createAppConfig({ agency: readAgency(agencyPath), projectRoot, buildNumber: 1 });
}
