import { writeFile } from 'node:fs/promises';
import getPort from 'get-port';
import { startProgram } from './programs';

/** Real Kannel, with its test SMS centre in place of a provider. */
export async function startKannel(folder) {
  const [admin, box, centre, sendsms] = [
    await getPort(),
    await getPort(),
    await getPort(),
    await getPort(),
  ];
  const config = `${folder}/kannel.conf`;
  await writeFile(
    config,
    `group = core
admin-port = ${admin}
admin-interface = 127.0.0.1
admin-password = unused
smsbox-port = ${box}
smsbox-interface = 127.0.0.1

group = smsc
smsc = fake
port = ${centre}
our-host = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${sendsms}
sendsms-interface = 127.0.0.1

group = sendsms-user
username = qaris
password = kannel-password
`,
  );
  await startProgram('bearerbox', [config], { port: admin });
  await startProgram('smsbox', [config], { port: sendsms });
  const handset = await startProgram('fakesmsc', [
    '-H',
    '127.0.0.1',
    '-r',
    centre,
    '-m',
    '0',
    '1 2 text x',
  ]);

  return {
    settings: {
      KANNEL_URL: `http://127.0.0.1:${sendsms}`,
      KANNEL_USERNAME: 'qaris',
      KANNEL_PASSWORD: 'kannel-password',
      SMS_SENDER: 'Qaris',
    },
    /** The centre prints each text as URL-encoded UTF-16. */
    textTo(phone) {
      const encoded = handset.output
        .split('\n')
        .findLast((line) => line.includes(phone))
        .match(/ucs-2 (\S+)>/)[1];
      return Buffer.from(unescape(encoded.replaceAll('+', ' ')), 'latin1')
        .swap16()
        .toString('utf16le');
    },
  };
}
