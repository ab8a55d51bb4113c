import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { connectDatabase } from '@qaris/server/core/db/database';
import getPort from 'get-port';
import { dropDatabase, ensureDatabase } from '../../../dev/server/local-database';
import { apiClient } from '../../support/api-client';
import { startSmtp } from '../../support/local-smtp';
import { Market } from '../../support/market';
import { cuttableLink } from './database-link';
import { startInvoices } from './invoices';
import { startKannel } from './kannel';
import { startNginx } from './nginx';
import { run, startProgram, stopPrograms, waitUntil } from './programs';
import { startSeaweedFs } from './seaweedfs';

/** A copy of the tree, built as the deployment page says, and then stripped of dev/ and test/. */
async function install(folder) {
  const { stdout } = await run('git', [
    'ls-files',
    '-z',
    '--cached',
    '--others',
    '--exclude-standard',
  ]);
  for (const file of stdout.split('\0').filter(Boolean)) await cp(file, `${folder}/${file}`);
  const buildCommands = (await readFile('docs/deployment.md', 'utf8')).match(
    /^npm (ci|run build).*/gm,
  );
  await run('sh', ['-c', [...buildCommands, 'rm -r dev test bench'].join(' && ')], {
    cwd: folder,
    env: { ...process.env, NODE_ENV: 'production', npm_config_prefer_offline: 'true' },
  });
}

/** Two production servers behind nginx, with real peers, all on loopback. */
export class Deployment extends Market {
  servers = [];
  logs = [];

  async open() {
    this.folder = await mkdtemp(`${tmpdir()}/qaris-release-`);
    this.checkout = `${this.folder}/qaris`;
    this.database = `qaris_test_release_${process.pid}`;
    await install(this.checkout);

    this.databaseUrl = await ensureDatabase(this.database);
    this.db = await connectDatabase(this.databaseUrl);
    this.link = await cuttableLink(this.databaseUrl);
    [this.kannel, this.smtp, this.gateway] = [
      await startKannel(this.folder),
      await startSmtp(),
      await startInvoices(),
    ];
    const [port, ...ports] = [await getPort(), await getPort(), await getPort()];
    this.ports = ports;
    this.url = `http://127.0.0.1:${port}`;
    this.guest = apiClient(this.url);

    const settings = {
      DATABASE_URL: this.link.url,
      PUBLIC_URL: this.url,
      SECRET: crypto.randomUUID(),
      TRUSTED_PROXIES: '127.0.0.1',
      SUPPORT_EMAIL: 'support@example.com',
      MAIL_FROM: 'codes@example.com',
      SMTP_URL: this.smtp.urlWith('p@ss'),
      ...this.kannel.settings,
      ...this.gateway.settings,
      ...(await startSeaweedFs(this.folder)),
    };
    await writeFile(
      `${this.checkout}/.env`,
      Object.entries(settings)
        .map((setting) => setting.join('='))
        .join('\n'),
    );
    // Both start at once, on a database that has never been migrated.
    await Promise.all([this.startServer(0), this.startServer(1)]);
    await startNginx(this.folder, port, ports);
  }

  async startServer(index, settings = {}) {
    const port = this.ports[index];
    const env = { PATH: process.env.PATH, HOME: process.env.HOME, PORT: port, ...settings };
    this.servers[index] = await startProgram('npm', ['start', '--silent'], {
      cwd: this.checkout,
      env,
      port,
    });
    this.logs.push(this.servers[index]);
  }

  serverUrl(index) {
    return `http://127.0.0.1:${this.ports[index]}`;
  }

  async sql(text, ...values) {
    return (await this.db.pool.query(text, values)).rows;
  }

  textTo(address) {
    return address.includes('@')
      ? this.smtp.received.findLast(({ to }) => to.text === address).text
      : this.kannel.textTo(address);
  }

  codeSentTo(address) {
    return waitUntil(() => this.textTo(address).match(/\d{6}/)[0]);
  }

  async close() {
    await Promise.all([
      stopPrograms(),
      this.smtp?.stop(),
      this.gateway?.stop(),
      this.db?.pool.end(),
    ]);
    await dropDatabase(this.database);
    await rm(this.folder, { recursive: true });
  }
}
