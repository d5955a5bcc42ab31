import { applicationPageSchema, applicationSchema, type Application } from '@/types/application.type';
import { encodePath, getAllPages, getJson, type HttpClient } from './lib/http-client';

export function listApplications(http: HttpClient): Promise<Application[]> {
  return getAllPages(http, '/applications', applicationPageSchema);
}

export function getApplication(http: HttpClient, applicationId: string): Promise<Application> {
  return getJson(http, encodePath`/applications/${applicationId}`, applicationSchema);
}
