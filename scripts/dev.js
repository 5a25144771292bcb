/** The server restarts and the app reloads on every change. Metro passes /api on to the server. */
import concurrently from 'concurrently';
import { appFolder, expoEnv } from './run.js';

const PORT = process.env.PORT ?? '3000';

concurrently(
  [
    {
      name: 'server',
      command: 'tsx watch --clear-screen=false apps/server/src/cli.ts serve --api-only',
      env: { PORT },
    },
    // Expo reads PORT too, so the app's port is named.
    {
      name: 'app',
      command: 'expo start --port 8081',
      cwd: appFolder,
      env: { ...expoEnv, API_PORT: PORT, EXPO_UNSTABLE_HEADLESS: '1' },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
).result.catch(() => {
  process.exitCode = 1;
});
