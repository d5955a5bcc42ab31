import { findItem, type ClientCase, type StoredDocument } from '../backend/domain/client-case';
import { officialFileInputSchema } from '../backend/domain/control-inputs';
import {
  formatDateTime,
  formatIdentifier,
  getClientPath,
  renderBadge,
  renderCard,
  renderColumns,
  renderFileLink,
  renderForm,
  renderInput,
  renderSelect,
  renderTable,
  renderUserText,
  type Markup,
} from './elements';

function describeMatter(client: ClientCase, document: StoredDocument): string {
  if (!document.isListed) {
    const isAttached = client.messages.some(({ attachmentIds }) => attachmentIds.includes(document.id));
    return isAttached ? 'Message' : 'Held back';
  }
  const request = findItem(client.uploadRequests, document.matterId);
  const application = findItem(client.applications, document.matterId);
  return request?.title ?? application?.type ?? formatIdentifier(document.matterType);
}

function renderDocuments(client: ClientCase): Markup {
  const rows = client.documents
    .filter(({ referenceNo }) => referenceNo)
    .toReversed()
    .map((document) => [
      renderFileLink(client, document),
      document.referenceNo,
      renderUserText(describeMatter(client, document)),
      document.sizeBytes.toLocaleString('en'),
      formatDateTime(document.submittedAt),
    ]);
  return renderCard(
    'Received documents',
    renderTable(['File', 'Reference', 'Matter', 'Bytes', 'Received'], rows),
  );
}

function renderChangeReports(client: ClientCase): Markup {
  const rows = client.changeReports
    .toReversed()
    .map((report) => [
      formatIdentifier(report.type),
      report.referenceNo,
      report.effectiveDate,
      renderUserText(report.note),
      client.documents
        .filter(({ id }) => report.documentIds.includes(id))
        .map((document) => renderFileLink(client, document)),
    ]);
  return renderCard('Change reports', renderTable(['Type', 'Reference', 'Effective', 'Note', 'Files'], rows));
}

function renderUploadRequests(client: ClientCase): Markup {
  const rows = client.uploadRequests.toReversed().map((request) => {
    const path = getClientPath(client, 'upload-requests', request.id);
    const withdrawForm =
      request.state === 'open' ? renderForm({ method: 'DELETE', path, submitLabel: 'Withdraw' }) : null;
    return [renderUserText(request.title), request.dueDate, renderBadge(request.state), withdrawForm];
  });
  return renderCard('Upload requests', renderTable(['Title', 'Due', 'State', 'Action'], rows));
}

function renderOfficialFiles(client: ClientCase): Markup {
  const rows = client.officialFiles
    .toReversed()
    .map((file) => [renderUserText(file.title), formatIdentifier(file.kind), file.issuedAt]);
  return renderCard('Decisions and certificates', renderTable(['Title', 'Kind', 'Issued'], rows));
}

export function renderDocumentsTab(client: ClientCase): Markup {
  const requestForm = renderForm({
    method: 'POST',
    path: getClientPath(client, 'upload-requests'),
    submitLabel: 'Send request',
    fields: [
      renderInput('Title', 'title'),
      renderInput('Due date', 'dueDate', { type: 'date', isOptional: true }),
    ],
  });
  const issueForm = renderForm({
    method: 'POST',
    path: getClientPath(client, 'official-files'),
    submitLabel: 'Issue',
    fields: [
      renderInput('Title', 'title'),
      renderSelect('Kind', 'kind', officialFileInputSchema.shape.kind.removeDefault().options),
    ],
  });
  return renderColumns(
    [
      renderDocuments(client),
      renderChangeReports(client),
      renderUploadRequests(client),
      renderOfficialFiles(client),
    ],
    [renderCard('Request a document', requestForm), renderCard('Issue a decision or certificate', issueForm)],
  );
}
