import { z } from 'zod/v3';
import { delayMsSchema } from './http/delay';
import { parseInput } from './http/input';
import { printBackendInfo } from './print-info';
import { startBackend, type Backend } from './server';

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(4010),
  // An empty host would listen on every interface.
  HOST: z.string().min(1).optional(),
  DELAY_MS: z.coerce.number().pipe(delayMsSchema).default(0),
});

/** Starts the backend with the settings in the environment, and prints its addresses and test logins. */
export async function startConfiguredBackend(): Promise<Backend> {
  const settings = parseInput(settingsSchema, process.env);
  const backend = await startBackend({ port: settings.PORT, host: settings.HOST });
  backend.state.delayMs = settings.DELAY_MS;
  printBackendInfo(backend.url);
  return backend;
}
