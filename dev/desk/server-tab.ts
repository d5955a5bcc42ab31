import { failureSchema } from '../backend/http/failures';
import type { BackendState } from '../backend/state';
import {
  formatDateTime,
  formatIdentifier,
  renderCard,
  renderColumns,
  renderForm,
  renderInput,
  renderSelect,
  renderTable,
  renderUserText,
  type Markup,
} from './elements';

const VISIBLE_REQUEST_COUNT = 20;

function formatRoute(route: string): string {
  return route === '*' ? 'All routes' : route;
}

function renderFeedback(state: BackendState): Markup {
  const rows = state.feedback
    .toReversed()
    .map(({ rating, text, appVersion, sentAt }) => [
      rating,
      renderUserText(text),
      appVersion,
      formatDateTime(sentAt),
    ]);
  return renderCard('Anonymous feedback', renderTable(['Rating', 'Text', 'App version', 'Sent'], rows));
}

function renderFailures(state: BackendState): Markup {
  const rows = state.failures.map(({ route, mode, status, count }) => [
    formatRoute(route),
    formatIdentifier(mode),
    status,
    count ?? 'Until cleared',
  ]);
  return renderCard(
    'Active failures',
    renderTable(['Route', 'Mode', 'Status', 'Remaining'], rows),
    renderForm({ method: 'DELETE', path: '/dev/failures', submitLabel: 'Clear failures' }),
  );
}

function renderRequests(state: BackendState): Markup {
  const rows = state.requests
    .slice(-VISIBLE_REQUEST_COUNT)
    .toReversed()
    .map(({ method, path, status, responseBytes }) => [
      renderUserText(`${method} ${path}`),
      status ?? 'No answer',
      responseBytes,
    ]);
  return renderCard('Latest requests', renderTable(['Request', 'Status', 'Bytes'], rows));
}

export function renderServerTab(state: BackendState): Markup {
  const { notice, minimumAppVersion } = state.serviceStatus;
  const failureForm = renderForm({
    method: 'POST',
    path: '/dev/failures',
    submitLabel: 'Add failure',
    fields: [
      renderSelect('Route', 'route', failureSchema.shape.route.options, formatRoute),
      renderSelect('Mode', 'mode', failureSchema.shape.mode.options),
      renderInput('HTTP status', 'status', { type: 'number', isOptional: true }),
      renderInput('Number of requests', 'count', { type: 'number', isOptional: true }),
      renderInput('Only this file name', 'fileName', { isOptional: true }),
    ],
  });
  const delayForm = renderForm({
    method: 'PUT',
    path: '/dev/delay',
    submitLabel: 'Set delay',
    fields: [renderInput('Milliseconds per request', 'delayMs', { type: 'number', value: state.delayMs })],
  });
  const statusForm = renderForm({
    method: 'PUT',
    path: '/dev/service-status',
    submitLabel: 'Publish',
    fields: [
      renderInput('Notice', 'notice', { value: notice, isOptional: true }),
      renderInput('Minimum app version', 'minimumAppVersion', { value: minimumAppVersion, isOptional: true }),
    ],
  });
  const resetForm = renderForm({
    method: 'POST',
    path: '/dev/reset',
    submitLabel: 'Reset all data and sessions',
  });
  return renderColumns(
    [
      renderFeedback(state),
      renderFailures(state),
      renderRequests(state),
      renderCard('Start again', resetForm),
    ],
    [
      renderCard('Add a failure', failureForm),
      renderCard('Delay', delayForm),
      renderCard('Service status', statusForm),
    ],
  );
}
