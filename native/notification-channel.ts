/** The app's only Android notification channel. The manifest names it as the default for remote pushes. */
export const NOTIFICATION_CHANNEL_ID = 'default';
