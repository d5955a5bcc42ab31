import { Checker } from './checker';
import { checkAccess } from './checks/access';
import { checkCaseReads } from './checks/case-reads';
import { checkDocumentReads } from './checks/document-reads';
import { checkDocumentWrites } from './checks/document-writes';
import { checkMailReads } from './checks/mail-reads';
import { checkMailWrites } from './checks/mail-writes';
import { checkOtherWrites } from './checks/other-writes';
import {
  checkAccountLock,
  checkProfile,
  checkRefreshAndSignOut,
  checkSignIn,
  checkWrongPassword,
} from './checks/session';
import type { CheckerOptions } from './options';
import type { CheckResult } from './report';
import { ROUTE_NAMES } from './routes';

function listUncheckedRoutes(results: CheckResult[]): CheckResult[] {
  const routes = ROUTE_NAMES.filter((name) => !results.some(({ route }) => route === name));
  return routes.map((route) => ({ route, rule: 'all rules', outcome: 'skip', detail: 'needs --write' }));
}

export async function runChecks(options: CheckerOptions): Promise<CheckResult[]> {
  const checker = new Checker(options);
  const { results } = checker;
  // Runs first, so that the successful sign-in resets the account's failure count.
  if (options.shouldSendWrongPassword) await checkWrongPassword(checker);
  const session = await checkSignIn(checker);
  if (!session) return results;

  checker.accessToken = session.accessToken;
  const profile = await checkProfile(checker, session);
  await checkCaseReads(checker);
  await checkMailReads(checker);
  await checkDocumentReads(checker, profile?.decisionPdfConsent);
  await checkAccess(checker);
  if (options.shouldWrite) {
    await checkMailWrites(checker);
    await checkDocumentWrites(checker);
    await checkOtherWrites(checker);
  }
  await checkRefreshAndSignOut(checker, session);
  if (options.shouldLockAccount) await checkAccountLock(checker);
  return [...results, ...listUncheckedRoutes(results)];
}
