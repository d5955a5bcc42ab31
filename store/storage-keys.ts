/** Tokens come first, so that a wipe removes them first. */
export const SECURE_KEYS = {
  refreshToken: 'workline.refreshToken',
  accessToken: 'workline.accessToken',
  account: 'workline.account',
  feedbackDatabase: 'workline.feedbackDatabase',
} as const;

export const SETTINGS_KEYS = {
  /** Its absence reveals a reinstall, which the iOS keychain survives. */
  installMarker: 'workline.installed',
  wipeMarker: 'workline.wipePending',
  preferences: 'workline.preferences',
} as const;

export const MARKER_VALUE = '1';
