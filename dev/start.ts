import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { ConfigurationError, readLanguageModelConfiguration } from '@earmark/server/configuration';
import { runEntryPoint } from '@earmark/server/lifecycle/run-entry-point';
import closeWithGrace from 'close-with-grace';
import getPort, { portNumbers } from 'get-port';

import { startMetro } from './metro';
import { assertServerPrerequisites } from './prerequisites';
import { startStandInRecorder } from './recorder/stand-in-recorder';
import { startDevelopmentServer } from './server/development-server';
import { printMail } from './server/mail-inbox';
import { prepareModelDirectory } from './server/model-directory';

const LOOPBACK_HOST = '127.0.0.1';
const PREFERRED_API_PORT = 3000;
const PREFERRED_RECORDER_PORT = 3100;
const PREFERRED_METRO_PORT = 8081;

function findFreePort(preferredPort: number): Promise<number> {
  return getPort({ host: LOOPBACK_HOST, port: portNumbers(preferredPort, preferredPort + 50) });
}

/** Expo reads the same variable for Metro's address. */
function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  const address = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanInterface?.address;
  if (!address) {
    throw new ConfigurationError("--lan found no IPv4 address. Connect to the phone's network.");
  }
  return address;
}

await runEntryPoint(async () => {
  const { lan: isReachableOnLan = false } = parseArgs({
    options: { lan: { type: 'boolean' } },
  }).values;
  const listenHost = isReachableOnLan ? '0.0.0.0' : LOOPBACK_HOST;
  const publicHost = isReachableOnLan ? getLanAddress() : LOOPBACK_HOST;
  await assertServerPrerequisites();

  const server = await startDevelopmentServer({
    host: listenHost,
    port: await findFreePort(PREFERRED_API_PORT),
    modelDirectory: await prepareModelDirectory(),
    languageModel: readLanguageModelConfiguration(process.env),
    onMail: printMail,
  });
  const apiUrl = `http://${publicHost}:${server.port}`;
  const recorder = await startStandInRecorder({
    host: listenHost,
    port: await findFreePort(PREFERRED_RECORDER_PORT),
  });
  const recorderAddress = `${publicHost}:${recorder.port}`;
  const metroPort = await findFreePort(PREFERRED_METRO_PORT);

  console.log(`
  Browser preview    http://localhost:${metroPort}
  API                ${apiUrl}
  Stand-in recorder  ${recorderAddress}

  Sign in with any e-mail address; its code is printed here.
`);
  const metro = startMetro({
    port: metroPort,
    apiUrl,
    recorderAddress,
    isReachableOnLan,
    isInteractive: process.stdout.isTTY,
  });

  const shutdown = closeWithGrace(async ({ err: error }) => {
    if (error) {
      console.error(error);
    }
    metro.removeAllListeners('exit').kill();
    await recorder.close();
    await server.close();
  });
  metro.on('exit', () => shutdown.close());
});
