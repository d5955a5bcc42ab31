import type { ZodTypeAny } from 'zod/v3';
import { applicationSchema } from '@/types/application.type';
import { appointmentSchema } from '@/types/appointment.type';
import { changeReportSchema } from '@/types/change-report.type';
import { errorResponseSchema } from '@/types/common.type';
import { documentSchema } from '@/types/document.type';
import { feedbackSchema } from '@/types/feedback.type';
import { mailboxSchema, messageSchema, threadSchema } from '@/types/mail.type';
import { officialFileSchema } from '@/types/official-file.type';
import { overviewSchema } from '@/types/overview.type';
import { profileSchema } from '@/types/profile.type';
import { proposalSchema } from '@/types/proposal.type';
import { notificationPrefsSchema, pushRegistrationSchema } from '@/types/push.type';
import { serviceStatusSchema } from '@/types/service-status.type';
import { sessionSchema } from '@/types/session.type';
import { uploadRequestSchema } from '@/types/upload-request.type';

/** The named schemas of the OpenAPI file. Pages and the bodies of single routes are inlined. */
export const COMPONENT_SCHEMAS: Record<string, ZodTypeAny> = {
  Application: applicationSchema,
  Appointment: appointmentSchema,
  Attachment: messageSchema.shape.attachments.element,
  ChangeReport: changeReportSchema,
  ClientProfile: profileSchema,
  Document: documentSchema,
  Error: errorResponseSchema,
  Feedback: feedbackSchema,
  Mailbox: mailboxSchema,
  Message: messageSchema,
  NotificationPrefs: notificationPrefsSchema,
  OfficialFile: officialFileSchema,
  Overview: overviewSchema,
  PlacementProposal: proposalSchema,
  PushRegistration: pushRegistrationSchema,
  ServiceStatus: serviceStatusSchema,
  Session: sessionSchema,
  Thread: threadSchema,
  UploadRequest: uploadRequestSchema,
};
