import {
  changeReportPageSchema,
  changeReportResponseSchema,
  type ChangeReport,
  type ChangeReportRequest,
} from '@/types/change-report.type';
import { getAllPages, type HttpClient } from './lib/http-client';

export function listChangeReports(http: HttpClient): Promise<ChangeReport[]> {
  return getAllPages(http, '/change-reports', changeReportPageSchema);
}

export function createChangeReport(
  http: HttpClient,
  body: ChangeReportRequest,
  idempotencyKey: string,
): Promise<ChangeReport> {
  return http.requestJson(
    { method: 'POST', path: '/change-reports', body, idempotencyKey },
    changeReportResponseSchema,
  );
}
