import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import type { Agency } from '@/types/agency.type';

type PinnedHosts = Agency['pinnedHosts'];

const RESOURCE_NAME = 'network_security_config';
// This resource overrides the debug manifests' usesCleartextTraffic, which Metro needs.
const SOURCE_SETS = [
  { name: 'main', allowsCleartext: false },
  { name: 'debug', allowsCleartext: true },
  { name: 'debugOptimized', allowsCleartext: true },
];

function renderConfig(pinnedHosts: PinnedHosts, allowsCleartext: boolean): string {
  return XML.format({
    'network-security-config': {
      'base-config': { $: { cleartextTrafficPermitted: allowsCleartext } },
      'domain-config': Object.entries(pinnedHosts).map(([host, pins]) => ({
        $: { cleartextTrafficPermitted: false },
        domain: { $: { includeSubdomains: false }, _: host },
        // No expiration attribute: after that date Android would silently stop pinning.
        'pin-set': { pin: pins.map((pin) => ({ $: { digest: 'SHA-256' }, _: pin })) },
      })),
    },
  });
}

/** Pins the hosts in every build and allows cleartext to other hosts in debug builds only. */
export const withAndroidNetworkSecurity: ConfigPlugin<PinnedHosts> = (config, pinnedHosts) => {
  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`;
    return mod;
  });
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const { name, allowsCleartext } of SOURCE_SETS) {
        const directory = path.join(mod.modRequest.platformProjectRoot, 'app/src', name, 'res/xml');
        await mkdir(directory, { recursive: true });
        await writeFile(
          path.join(directory, `${RESOURCE_NAME}.xml`),
          renderConfig(pinnedHosts, allowsCleartext),
        );
      }
      return mod;
    },
  ]);
};
