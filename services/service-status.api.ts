import type { Connectivity } from '@/ports/network.port';
import { ApiError } from '@/types/api-error.type';
import { serviceStatusSchema, type ServiceStatus } from '@/types/service-status.type';
import { getJson, type HttpClient } from './lib/http-client';

export function getServiceStatus(anonymousHttp: HttpClient): Promise<ServiceStatus> {
  return getJson(anonymousHttp, '/service-status', serviceStatusSchema);
}

/** The OS can be wrong about being offline, so that report is verified with a harmless request. */
export async function checkOnline(connectivity: Connectivity, anonymousHttp: HttpClient): Promise<boolean> {
  if (await connectivity.isConnected().catch(() => false)) return true;
  try {
    await getServiceStatus(anonymousHttp);
    return true;
  } catch (error) {
    return error instanceof ApiError && error.details.status !== undefined;
  }
}
