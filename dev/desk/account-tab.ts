import type { ClientCase } from '../backend/domain/client-case';
import { listSubscriptions } from '../backend/domain/pushes';
import { isLocked, listSessions } from '../backend/domain/sessions';
import type { BackendState } from '../backend/state';
import {
  formatIdentifier,
  getClientPath,
  renderBadge,
  renderCard,
  renderColumns,
  renderForm,
  renderTable,
  renderUserText,
  type Markup,
} from './elements';

function renderAccess(client: ClientCase, state: BackendState): Markup {
  const hasConsent = client.profile.decisionPdfConsent;
  const renderAction = (control: string, submitLabel: string): Markup =>
    renderForm({ method: 'POST', path: getClientPath(client, control), submitLabel });
  const consentForm = renderForm({
    method: 'PUT',
    path: getClientPath(client, 'consent'),
    submitLabel: hasConsent ? 'Withdraw consent' : 'Give consent',
    fixedBody: { consent: !hasConsent },
  });
  const sessionForms = [
    renderAction('expire-access-tokens', 'Expire access tokens'),
    renderAction('revoke-sessions', 'Revoke sessions'),
  ];
  const rows = [
    ['PDF consent', renderBadge(hasConsent ? 'given' : 'notGiven'), consentForm],
    [
      'Sign-in',
      renderBadge(isLocked(client) ? 'locked' : 'allowed'),
      isLocked(client) ? renderAction('unlock', 'Unlock') : null,
    ],
    ['Sessions', listSessions(state, client).length, sessionForms],
  ];
  return renderCard('Access', renderTable(['Setting', 'State', 'Actions'], rows));
}

function renderPushRegistrations(client: ClientCase, state: BackendState): Markup {
  const rows = listSubscriptions(state, client).map(({ registration }) => {
    const enabledPrefs = Object.entries(registration.prefs).filter(([, isEnabled]) => isEnabled);
    return [
      registration.platform,
      renderUserText(enabledPrefs.map(([name]) => formatIdentifier(name)).join(', ')),
    ];
  });
  return renderCard('Push registrations', renderTable(['Platform', 'Notified of'], rows));
}

export function renderAccountTab(client: ClientCase, state: BackendState): Markup {
  return renderColumns([renderAccess(client, state)], [renderPushRegistrations(client, state)]);
}
