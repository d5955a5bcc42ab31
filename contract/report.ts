import { ROUTE_NAMES, type RouteName } from './routes';

export interface CheckResult {
  route: RouteName;
  /** What the contract requires, such as "answers 401 without a token". */
  rule: string;
  outcome: 'pass' | 'fail' | 'skip';
  detail?: string;
}

function formatResult({ outcome, rule, detail }: CheckResult): string {
  return `  ${outcome.toUpperCase()}  ${rule}${detail ? `: ${detail}` : ''}`;
}

export function formatReport(results: CheckResult[]): string {
  const lines = ROUTE_NAMES.flatMap((route) => {
    const routeResults = results.filter((result) => result.route === route);
    return routeResults.length > 0 ? [route, ...routeResults.map(formatResult)] : [];
  });
  const countResults = (outcome: CheckResult['outcome']): number =>
    results.filter((result) => result.outcome === outcome).length;
  const summary = `${countResults('pass')} passed, ${countResults('fail')} failed, ${countResults('skip')} skipped`;
  return [...lines, '', summary].join('\n');
}
