import { TEST_LOGINS } from './test-logins';

/** Scripts read the base URL from the end of the first line. */
export function printBackendInfo(url: string): void {
  const loginLines = Object.values(TEST_LOGINS).map(
    ({ username, password, description }) => `  ${username.padEnd(16)}${password.padEnd(21)}${description}`,
  );
  const lines = [
    `Stand-in backend: ${url}`,
    `Agency desk:      ${url}/dev/desk`,
    'Test logins (username, password):',
    ...loginLines,
  ];
  console.log(lines.join('\n'));
}
