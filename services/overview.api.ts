import { overviewSchema, type Overview } from '@/types/overview.type';
import { profileSchema, type ClientProfile } from '@/types/profile.type';
import { getJson, type HttpClient } from './lib/http-client';

export function getOverview(http: HttpClient): Promise<Overview> {
  return getJson(http, '/overview', overviewSchema);
}

export function getProfile(http: HttpClient): Promise<ClientProfile> {
  return getJson(http, '/profile', profileSchema);
}
