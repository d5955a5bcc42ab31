import path from 'node:path';
import { startConfiguredBackend } from '../backend/start-configured';
import { runExpo, runScript } from './run-expo';

runScript(async () => {
  const backend = await startConfiguredBackend();
  return runExpo(path.join(__dirname, '../phone'), ['start', '--dev-client'], {
    EXPO_PUBLIC_BACKEND_URL: backend.url,
  });
});
