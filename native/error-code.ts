/** Expo modules derive `code` from the native exception class, so it can differ between platforms. */
export function hasErrorCode(error: unknown, codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}
