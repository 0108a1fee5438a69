import { once } from "node:events";
import type { AddressInfo } from "node:net";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

import type { InboxMessage } from "./inboxMessage";

export interface SmtpInbox {
  url: string;
  /** Newest first. */
  messages: readonly InboxMessage[];
  close(): Promise<void>;
}

/** A real SMTP server on a free loopback port. It keeps every message and delivers none. */
export async function startSmtpInbox(): Promise<SmtpInbox> {
  const messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        const to = envelope.rcptTo.map(({ address }) => address).join(", ");
        messages.unshift({ id: messages.length + 1, to, subject, text });
        callback();
      }, callback);
    },
  });

  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
