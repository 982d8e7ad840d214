import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

function decodeQuotedPrintable(encoded) {
  const percentEncoded = encoded
    .replaceAll('=\r\n', '')
    .replaceAll('%', '%25')
    .replace(/=(?=[0-9A-F]{2})/g, '%');
  return decodeURIComponent(percentEncoded);
}

/** A real SMTP server on loopback. Set `isRefusing` to make it answer with a temporary failure. */
export async function startSmtpServer() {
  const state = { mails: [], isRefusing: false };
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onMailFrom(_address, _session, callback) {
      callback(state.isRefusing ? Object.assign(new Error('Try again later'), { responseCode: 451 }) : null);
    },
    async onData(stream, { envelope }, callback) {
      const [headers, ...paragraphs] = (await readText(stream)).split('\r\n\r\n');
      const text = decodeQuotedPrintable(paragraphs.join('\r\n\r\n'));
      state.mails.push({ to: envelope.rcptTo.map(({ address }) => address).join(), headers, text });
      callback();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(state, {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  });
}
