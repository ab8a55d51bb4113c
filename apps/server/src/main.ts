import closeWithGrace from 'close-with-grace';
import { assembleApp } from './app';
import { systemClock } from './core/clock';
import { readSettings, Settings } from './core/settings';
import { runProgram } from './core/startup';
import { FolderSettings, folderStore } from './outside/files/folder';
import { S3Settings, s3Store } from './outside/files/s3';
import { smtpMail, SmtpSettings } from './outside/mail/smtp';
import { moyasarGateway, MoyasarSettings } from './outside/payments/moyasar';
import { KannelSettings, kannelSms } from './outside/sms/kannel';
import { chatCompletionsWriter, WriterSettings } from './outside/writer/chat-completions';

const ProductionSettings = Settings.extend({
  ...KannelSettings.shape,
  ...SmtpSettings.shape,
  ...FolderSettings.shape,
  ...MoyasarSettings.shape,
  ...WriterSettings.shape,
});

await runProgram(async () => {
  const settings = readSettings(ProductionSettings, process.env);
  const app = await assembleApp(settings, {
    sms: kannelSms(settings),
    mail: smtpMail(settings),
    files: await (process.env.S3_URL
      ? s3Store(readSettings(S3Settings, process.env))
      : folderStore(settings.FILES_FOLDER)),
    clock: systemClock,
    gateway: moyasarGateway(settings),
    writer: chatCompletionsWriter(settings),
  });
  await app.listen();
  // Long enough for the slowest request, a description, to finish.
  closeWithGrace({ delay: 20_000 }, async ({ err }) => {
    if (err) app.http.log.fatal({ err }, 'stopping after an unexpected error');
    await app.close();
  });
});
