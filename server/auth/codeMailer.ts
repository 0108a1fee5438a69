import { createTransport } from "nodemailer";

import { CODE_LIFETIME_MINUTES } from "@/api/authSchemas";

/** Below the app's 15 s request timeout, so that the app learns of a mail failure. */
const SMTP_TIMEOUT_MS = 10_000;

export type SendSignInCode = (email: string, code: string) => Promise<void>;

export function createCodeMailer(smtpUrl: string, mailFrom: string): SendSignInCode {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return async (email, code) => {
    await transport.sendMail({
      from: mailFrom,
      to: { name: "", address: email },
      subject: `${code} is your Limpkin sign-in code`,
      text: [
        `Your Limpkin sign-in code is ${code}.`,
        `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
        "If you didn't ask for it, you can ignore this email.",
      ].join("\n\n"),
    });
  };
}
