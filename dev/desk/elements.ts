import { formatInTimeZone } from 'date-fns-tz';
import { html } from 'hono/html';
import { AGENCY_TIME_ZONE } from '../backend/domain/agency-time';
import type { ClientCase } from '../backend/domain/client-case';

/** Markup from the `html` tag, which escapes every interpolated string. */
export type Markup = ReturnType<typeof html>;
type Content = Markup | Markup[] | string | number | null | undefined;

interface ControlForm {
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  submitLabel: string;
  fields?: Markup[];
  /** Sent in addition to the fields. */
  fixedBody?: Record<string, unknown>;
  isInline?: boolean;
}

interface InputOptions {
  type?: 'text' | 'number' | 'date' | 'datetime-local' | 'url';
  value?: string | number | null;
  isOptional?: boolean;
}

export function getClientPath(client: ClientCase, ...segments: string[]): string {
  return `/dev/clients/${[client.profile.clientId, ...segments].map(encodeURIComponent).join('/')}`;
}

export function formatDateTime(instant: string): string {
  return formatInTimeZone(instant, AGENCY_TIME_ZONE, 'd MMM yyyy, HH:mm');
}

/** Turns "infoRequested" into "Info requested". */
export function formatIdentifier(identifier: string): string {
  const words = identifier.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function renderCard(title: string, ...content: Content[]): Markup {
  return html`<section aria-label="${title}">
    <h2>${title}</h2>
    ${content}
  </section>`;
}

export function renderColumns(mainCards: Markup[], sideCards: Markup[]): Markup {
  return html`<div class="column">${mainCards}</div>
    <div class="column">${sideCards}</div>`;
}

export function renderEmptyState(): Markup {
  return html`<p class="secondary">Nothing here yet.</p>`;
}

export function renderTable(headings: string[], rows: Content[][]): Markup {
  if (rows.length === 0) return renderEmptyState();
  return html`<table>
    <tr>
      ${headings.map((heading) => html`<th scope="col">${heading}</th>`)}
    </tr>
    ${rows.map(
      (cells) =>
        html`<tr>
          ${cells.map((cell) => html`<td>${cell}</td>`)}
        </tr>`,
    )}
  </table>`;
}

export function renderBadge(identifier: string): Markup {
  return html`<span class="badge">${formatIdentifier(identifier)}</span>`;
}

export function renderUserText(text: string): Markup {
  return html`<span class="user-text" dir="auto">${text}</span>`;
}

export function renderFileLink(client: ClientCase, file: { id: string; fileName: string }): Markup {
  const path = getClientPath(client, 'documents', file.id, 'content');
  return html`<a href="${path}" target="_blank">${renderUserText(file.fileName)}</a>`;
}

export function renderInput(label: string, name: string, options: InputOptions = {}): Markup {
  const { type = 'text', value, isOptional } = options;
  return html`<label>
    <span>${label}${isOptional ? ' (optional)' : ''}</span>
    <input name="${name}" type="${type}" value="${value}" ${isOptional ? '' : 'required'} />
  </label>`;
}

export function renderTextArea(label: string, name: string): Markup {
  return html`<label><span>${label}</span><textarea name="${name}" rows="3" required></textarea></label>`;
}

export function renderSelect(
  label: string,
  name: string,
  values: readonly string[],
  formatValue: (value: string) => string = formatIdentifier,
): Markup {
  const options = values.map((value) => html`<option value="${value}">${formatValue(value)}</option>`);
  return html`<label>
    <span>${label}</span>
    <select name="${name}">
      ${options}
    </select>
  </label>`;
}

/** submit-forms.js sends the form to the JSON control at `path`. */
export function renderForm({
  method,
  path,
  submitLabel,
  fields,
  fixedBody = {},
  isInline = !fields,
}: ControlForm): Markup {
  return html`<form
    class="${isInline ? 'inline' : 'stacked'}"
    action="${path}"
    data-method="${method}"
    data-body="${JSON.stringify(fixedBody)}"
  >
    ${fields}
    <button>${submitLabel}</button>
    <p role="alert"></p>
  </form>`;
}
