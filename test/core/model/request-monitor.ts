import { DAY_MS } from '@/constants/durations';
import { overviewResource } from '@/queries/resources';
import type { Exchange } from '../../support/network';
import type { Scenario } from '../../support/scenario';

const FEEDBACK_FIELDS = ['rating', 'text', 'appVersion', 'sentAt'];

function getIdempotencyKey({ config }: Exchange) {
  return config.headers.get('Idempotency-Key');
}

function findAttemptViolation({ app, phone }: Scenario, exchange: Exchange) {
  const key = getIdempotencyKey(exchange);
  const previous = phone.network.exchanges.findLast((other) => getIdempotencyKey(other) === key);
  // The replay after a token renewal belongs to an attempt that has already started.
  if (!app.session.client || previous?.response?.status === 401) return null;

  for (const entry of app.entries) {
    const delivery = [entry, ...entry.files].find(({ idempotencyKey }) => idempotencyKey === key);
    if (!delivery) continue;
    const ageMs = phone.time.getPhoneTime() - entry.queuedAt;
    if (delivery.acknowledgement) return 'At most once: an acknowledged request was repeated.';
    if (delivery.refusal) return 'Progress: a refused request was repeated.';
    if (entry.pauseReason || ageMs < 0 || ageMs >= DAY_MS) return 'Progress: a failed entry was attempted.';
  }
  return null;
}

function findViolation(scenario: Scenario, exchange: Exchange) {
  const { route, config } = exchange;
  const { client } = scenario.app.session;
  if (route === 'POST /auth/refresh') {
    const { exchanges } = scenario.phone.network;
    const isConcurrent = exchanges.some((other) => other.route === route && other.isPending);
    return isConcurrent ? 'Session: two refreshes are in flight.' : null;
  }
  if (route === 'POST /feedback') {
    const hasExtraField = Object.keys(JSON.parse(config.data)).some(
      (name) => !FEEDBACK_FIELDS.includes(name),
    );
    const hasCredentials = config.headers.has('Authorization') || config.headers.has('Cookie');
    return hasExtraField || hasCredentials ? 'Gates: feedback carries an identifier.' : null;
  }
  if (route.startsWith('GET /official-files')) {
    const hasConsent = client?.cache.readData(overviewResource)?.profile.decisionPdfConsent;
    return hasConsent ? null : 'Gates: official files were requested without consent.';
  }
  return getIdempotencyKey(exchange) ? findAttemptViolation(scenario, exchange) : null;
}

/** Checks each request at the moment when it leaves. Returns the list to which violations are appended. */
export function monitorRequests(scenario: Scenario) {
  const violations: string[] = [];
  scenario.phone.network.requestStarts.subscribe((exchange) => {
    const violation = findViolation(scenario, exchange);
    if (violation) violations.push(`${violation} (${exchange.route})`);
  });
  return violations;
}
