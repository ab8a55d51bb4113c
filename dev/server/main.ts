import { parseArgs } from 'node:util';
import { localMobile } from '@qaris/market';
import { runProgram } from '@qaris/server/core/startup';
import closeWithGrace from 'close-with-grace';
import getPort from 'get-port';
import { buildConsole } from './console';
import { assembleDevApp } from './dev-app';
import { lanAddress, runExpo, type ExpoProject } from './expo';
import { chosenDatabase, ensureDatabase } from './local-database';
import { addSamples } from './samples';
import { SAMPLE_ACCOUNTS } from './samples/accounts';
import { createStandIns } from './stand-ins';

const EXPO_ARGS: Record<ExpoProject, string[]> = {
  browser: ['--web', '--localhost'],
  phone: ['--lan'],
};

await runProgram(async () => {
  const { values } = parseArgs({
    options: { app: { type: 'string' }, empty: { type: 'boolean' } },
  });
  const project = values.app as ExpoProject | undefined;
  const { HOST = project === 'phone' ? '0.0.0.0' : '127.0.0.1', PORT = '3000' } = process.env;
  const database = chosenDatabase() ?? (values.empty ? 'qaris_dev_empty' : 'qaris_dev');
  const expoPort = await getPort({ port: [8081, 8082, 8083] });
  const browserAppUrl = project === 'browser' ? `http://localhost:${expoPort}` : undefined;

  const app = await assembleDevApp(
    {
      PUBLIC_URL: `http://${HOST === '0.0.0.0' ? await lanAddress() : HOST}:${PORT}`,
      FILES_FOLDER: `.data/${database}`,
      ...process.env,
      HOST,
      PORT,
      DATABASE_URL: await ensureDatabase(database),
    },
    createStandIns(),
    browserAppUrl,
  );
  if (!values.empty) {
    console.log('Preparing the sample market…');
    await addSamples(app);
  }
  await buildConsole();
  await app.listen();

  const apiUrl = app.settings.PUBLIC_URL;
  const expo =
    project &&
    runExpo(project, ['start', ...EXPO_ARGS[project], '--port', String(expoPort)], apiUrl);
  const shutdown = closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    expo?.kill();
    await app.close();
  });
  expo?.on('exit', () => shutdown.close());
  printAddresses(apiUrl, browserAppUrl);
});

function printAddresses(apiUrl: string, browserAppUrl?: string): void {
  const lines = [
    '',
    ...(browserAppUrl ? [`App       ${browserAppUrl}`] : []),
    `API       ${apiUrl}`,
    `Console   ${apiUrl}/console/`,
    `Dev desk  ${apiUrl}/dev  (one-click logins, and the sign-in codes)`,
    '',
    'Test logins',
    ...Object.values(SAMPLE_ACCOUNTS).map(
      ({ phone, about }) => `  ${localMobile(phone).replaceAll(' ', '')}  ${about}`,
    ),
    '',
  ];
  console.log(lines.join('\n'));
}
