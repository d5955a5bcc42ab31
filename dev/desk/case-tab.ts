import { APPLICATION_STATUSES } from '@/types/application.type';
import type { Appointment } from '@/types/appointment.type';
import type { PlacementProposal } from '@/types/proposal.type';
import type { ClientCase } from '../backend/domain/client-case';
import { appointmentInputSchema } from '../backend/domain/control-inputs';
import {
  formatDateTime,
  formatIdentifier,
  getClientPath,
  renderBadge,
  renderCard,
  renderColumns,
  renderForm,
  renderInput,
  renderSelect,
  renderTable,
  renderTextArea,
  renderUserText,
  type Markup,
} from './elements';

function renderAppointmentForms(client: ClientCase, appointment: Appointment): Markup[] {
  if (appointment.state !== 'scheduled') return [];
  const path = getClientPath(client, 'appointments', appointment.id);
  const fields = [renderInput('New start', 'startsAt', { type: 'datetime-local' })];
  return [
    renderForm({ method: 'PATCH', path, submitLabel: 'Move', fields, isInline: true }),
    renderForm({ method: 'PATCH', path, submitLabel: 'Cancel', fixedBody: { state: 'cancelled' } }),
  ];
}

function renderAppointments(client: ClientCase): Markup {
  const rows = client.appointments
    .toSorted((first, second) => Date.parse(second.startsAt) - Date.parse(first.startsAt))
    .map((appointment) => [
      formatDateTime(appointment.startsAt),
      formatIdentifier(appointment.kind),
      renderBadge(appointment.state),
      renderAppointmentForms(client, appointment),
    ]);
  return renderCard('Appointments', renderTable(['Start', 'Kind', 'State', 'Actions'], rows));
}

function renderApplications(client: ClientCase): Markup {
  const rows = client.applications.toReversed().map((application) => [
    renderUserText(application.type),
    renderBadge(application.status),
    renderForm({
      method: 'PATCH',
      path: getClientPath(client, 'applications', application.id),
      submitLabel: 'Set status',
      fields: [
        renderSelect('New status', 'status', APPLICATION_STATUSES),
        renderInput('Note', 'note', { isOptional: true }),
      ],
      isInline: true,
    }),
  ]);
  return renderCard('Applications', renderTable(['Type', 'Status', 'Action'], rows));
}

function getProposalState(proposal: PlacementProposal): string {
  if (proposal.answerThreadId) return 'answered';
  return proposal.seen ? 'seen' : 'notSeen';
}

function renderProposals(client: ClientCase): Markup {
  const rows = client.proposals
    .toReversed()
    .map((proposal) => [
      renderUserText(proposal.jobTitle),
      renderUserText(proposal.employer),
      formatDateTime(proposal.receivedAt),
      renderBadge(getProposalState(proposal)),
    ]);
  return renderCard('Proposals', renderTable(['Job', 'Employer', 'Sent', 'State'], rows));
}

export function renderCaseTab(client: ClientCase): Markup {
  const bookingForm = renderForm({
    method: 'POST',
    path: getClientPath(client, 'appointments'),
    submitLabel: 'Book',
    fields: [
      renderInput('Start', 'startsAt', { type: 'datetime-local' }),
      renderSelect('Kind', 'kind', appointmentInputSchema.shape.kind.options),
      renderInput('With', 'contactRole', { value: client.profile.contactRole }),
      renderInput('Address', 'address', { isOptional: true }),
      renderInput('Video link', 'joinUrl', { type: 'url', isOptional: true }),
      renderInput('What to bring', 'notes', { isOptional: true }),
    ],
  });
  const proposalForm = renderForm({
    method: 'POST',
    path: getClientPath(client, 'proposals'),
    submitLabel: 'Send proposal',
    fields: [
      renderInput('Job title', 'jobTitle'),
      renderInput('Employer', 'employer'),
      renderInput('Place', 'place'),
      renderTextArea('Description', 'text'),
    ],
  });
  return renderColumns(
    [renderAppointments(client), renderApplications(client), renderProposals(client)],
    [renderCard('Book an appointment', bookingForm), renderCard('Send a proposal', proposalForm)],
  );
}
