import path from 'node:path';
import { startConfiguredBackend } from '../backend/start-configured';
import { runExpo, runScript } from './run-expo';

const APP_PORT = process.env.APP_PORT ?? '8081';

runScript(async () => {
  const backend = await startConfiguredBackend();
  console.log(`App:              http://localhost:${APP_PORT}`);
  console.log(`App with controls for the simulated phone: http://localhost:${APP_PORT}/device`);
  return runExpo(path.join(__dirname, '..'), ['start', '--web', '--port', APP_PORT], {
    BROWSER: 'none',
    EXPO_PUBLIC_BACKEND_URL: process.env.EXPO_PUBLIC_BACKEND_URL ?? backend.url,
  });
});
