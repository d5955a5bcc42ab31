import { html } from 'hono/html';
import { AGENCY_TIME_ZONE } from '../backend/domain/agency-time';
import type { ClientCase } from '../backend/domain/client-case';
import type { BackendState } from '../backend/state';
import { renderAccountTab } from './account-tab';
import { renderCaseTab } from './case-tab';
import { renderDocumentsTab } from './documents-tab';
import { formatIdentifier, type Markup } from './elements';
import { renderMailTab } from './mail-tab';
import { renderServerTab } from './server-tab';

export const TAB_NAMES = ['mail', 'documents', 'case', 'account', 'serverAndFeedback'] as const;
type TabName = (typeof TAB_NAMES)[number];

function renderTab(state: BackendState, client: ClientCase, tab: TabName): Markup {
  switch (tab) {
    case 'mail':
      return renderMailTab(client);
    case 'documents':
      return renderDocumentsTab(client);
    case 'case':
      return renderCaseTab(client);
    case 'account':
      return renderAccountTab(client, state);
    case 'serverAndFeedback':
      return renderServerTab(state);
  }
}

export function renderPage(state: BackendState, selectedClient: ClientCase, selectedTab: TabName): Markup {
  function renderLink(label: string, client: ClientCase, tab: TabName): Markup {
    const isCurrent = client === selectedClient && tab === selectedTab;
    const path = `/dev/desk?client=${client.profile.clientId}&tab=${tab}`;
    return html`<a href="${path}" aria-current="${String(isCurrent)}">${label}</a>`;
  }
  const clientLinks = state.clients.map((client) =>
    renderLink(client.profile.displayName, client, selectedTab),
  );
  const tabLinks = TAB_NAMES.map((tab) => renderLink(formatIdentifier(tab), selectedClient, tab));

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Agency desk</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/dev/desk/styles.css" />
        <script type="module" src="/dev/desk/submit-forms.js"></script>
      </head>
      <body>
        <header>
          <h1>Agency desk</h1>
          <nav aria-label="Clients">${clientLinks}</nav>
          <p>Client number ${selectedClient.profile.clientNumber} · Times in ${AGENCY_TIME_ZONE}</p>
        </header>
        <nav class="tabs" aria-label="Sections">${tabLinks}</nav>
        <main>${renderTab(state, selectedClient, selectedTab)}</main>
        <p role="status"></p>
      </body>
    </html>`;
}
