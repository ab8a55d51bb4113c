import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A mail server whose password is "p@ss". */
export async function startSmtp(options = {}) {
  const received = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 50,
    onAuth: ({ username, password }, _, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('No')),
    async onData(stream, _, done) {
      received.push(await simpleParser(stream));
      done();
    },
    ...options,
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    received,
    urlWith: (password) =>
      `smtp://qaris:${encodeURIComponent(password)}@127.0.0.1:${server.server.address().port}`,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
