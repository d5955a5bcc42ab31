import { startConfiguredBackend } from './start-configured';

startConfiguredBackend().catch((error: Error) => {
  console.error(`The stand-in backend did not start. ${error.message}`);
  process.exitCode = 1;
});
