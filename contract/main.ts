import { parseOptions, USAGE } from './options';
import { formatReport } from './report';
import { runChecks } from './run-checks';

const EXIT_CHECK_FAILED = 1;
const EXIT_USAGE_ERROR = 2;

async function main(args: string[]): Promise<void> {
  if (args.includes('--help')) return console.log(USAGE);
  const results = await runChecks(parseOptions(args, process.env));
  console.log(formatReport(results));
  if (results.some(({ outcome }) => outcome === 'fail')) process.exitCode = EXIT_CHECK_FAILED;
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(`${error.message}\n\n${USAGE}`);
  process.exitCode = EXIT_USAGE_ERROR;
});
