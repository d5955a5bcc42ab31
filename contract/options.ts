import { parseArgs } from 'node:util';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export const USAGE = `Usage: npm run contract -- --url <address> --username <name> [options]

  --url <address>    Base address of the backend (or CONTRACT_URL)
  --username <name>  Username of a test account (or CONTRACT_USERNAME)
  --password <text>  Its password (or CONTRACT_PASSWORD, which npm does not echo)
  --write            Also check the routes that create or change data
  --topic <id>       Benefits topic of the thread that --write creates (default: other)
  --wrong-password   Also send one wrong password
  --lock-account     Also send five wrong passwords, which locks the account
  --help             Show this text`;

export interface CheckerOptions {
  url: string;
  username: string;
  password: string;
  topic: string;
  shouldWrite: boolean;
  shouldSendWrongPassword: boolean;
  shouldLockAccount: boolean;
}

function parseBaseUrl(text: string): string {
  if (!URL.canParse(text)) throw new Error(`--url is not a URL: ${text}`);
  const { protocol, hostname, origin, pathname } = new URL(text);
  const isLoopbackHttp = protocol === 'http:' && LOOPBACK_HOSTS.includes(hostname);
  if (protocol !== 'https:' && !isLoopbackHttp) {
    throw new Error(`--url must use https, or http on a loopback host: ${text}`);
  }
  return origin + pathname.replace(/\/+$/, '');
}

export function parseOptions(
  args: string[],
  environment: Record<string, string | undefined>,
): CheckerOptions {
  const { values } = parseArgs({
    args,
    options: {
      url: { type: 'string' },
      username: { type: 'string' },
      password: { type: 'string' },
      topic: { type: 'string', default: 'other' },
      write: { type: 'boolean', default: false },
      'wrong-password': { type: 'boolean', default: false },
      'lock-account': { type: 'boolean', default: false },
    },
  });

  function getRequiredValue(name: 'url' | 'username' | 'password'): string {
    const variableName = `CONTRACT_${name.toUpperCase()}`;
    const value = values[name] ?? environment[variableName];
    if (!value) throw new Error(`--${name} or ${variableName} is required.`);
    return value;
  }

  return {
    url: parseBaseUrl(getRequiredValue('url')),
    username: getRequiredValue('username'),
    password: getRequiredValue('password'),
    topic: values.topic,
    shouldWrite: values.write,
    shouldSendWrongPassword: values['wrong-password'],
    shouldLockAccount: values['lock-account'],
  };
}
