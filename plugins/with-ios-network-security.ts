import { withInfoPlist, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';
import type { Agency } from '@/types/agency.type';

const BUILD_PHASE_TYPE = 'PBXShellScriptBuildPhase';
const BUILD_PHASE_NAME = 'Allow local networking in Debug';
const BUILD_PHASE_SCRIPT = [
  'if [ "$CONFIGURATION" = "Debug" ]; then',
  '/usr/libexec/PlistBuddy -c "Set :NSAppTransportSecurity:NSAllowsLocalNetworking true"',
  '"$TARGET_BUILD_DIR/$INFOPLIST_PATH";',
  'fi',
].join(' ');

/** All configurations share one Info.plist, so the exception for Metro is set in the Debug product only. */
const withDebugLocalNetworking: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    if (project.pbxItemByComment(BUILD_PHASE_NAME, BUILD_PHASE_TYPE)) return mod;
    project.addBuildPhase([], BUILD_PHASE_TYPE, BUILD_PHASE_NAME, project.getFirstTarget().uuid, {
      shellPath: '/bin/sh',
      shellScript: BUILD_PHASE_SCRIPT,
      // Makes Xcode run the script after it has written the product's Info.plist.
      inputPaths: ['"$(TARGET_BUILD_DIR)/$(INFOPLIST_PATH)"'],
    });
    return mod;
  });

/** Pins the hosts in every build and allows cleartext to the local network in Debug builds only. */
export const withIosNetworkSecurity: ConfigPlugin<Agency['pinnedHosts']> = (config, pinnedHosts) => {
  const pinnedDomains = Object.entries(pinnedHosts).map(([host, pins]) => [
    host,
    // Leaf pins only: given CA pins as well, iOS requires a match in both lists.
    {
      NSIncludesSubdomains: false,
      NSPinnedLeafIdentities: pins.map((pin) => ({ 'SPKI-SHA256-BASE64': pin })),
    },
  ]);
  config = withInfoPlist(config, (mod) => {
    mod.modResults.NSAppTransportSecurity = {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
      NSPinnedDomains: Object.fromEntries(pinnedDomains),
    };
    return mod;
  });
  return withDebugLocalNetworking(config);
};
