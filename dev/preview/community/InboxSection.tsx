import { type ReactElement, useEffect, useState } from "react";
import { z } from "zod";

import { useObservableValue } from "@/ui/hooks/useSystem";

import {
  extractSignInCode,
  INBOX_PATH,
  type InboxMessage,
  inboxMessageSchema,
} from "../../server/inboxMessage";
import { Row, Section, type SectionProps } from "../panel/controls";

const POLL_INTERVAL_MS = 1500;
const VISIBLE_MESSAGE_COUNT = 3;

/** The inbox is outside the simulated phone, so airplane mode does not affect it. */
function useInboxMessages(serverUrl: string): InboxMessage[] {
  const [messages, setMessages] = useState<InboxMessage[]>([]);

  useEffect(() => {
    const timer = setInterval(async () => {
      const response = await fetch(serverUrl + INBOX_PATH).catch(() => null);
      if (response?.ok) setMessages(z.array(inboxMessageSchema).parse(await response.json()));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [serverUrl]);

  return messages;
}

export function InboxSection({ simulator, adapters, services }: SectionProps): ReactElement {
  const messages = useInboxMessages(simulator.system.serverUrl);
  const account = useObservableValue(services.community.account);
  const isOnline = useObservableValue(simulator.system.isOnline);

  /** Revokes the token without telling the service, so that its next request gets a 401. */
  async function expireSession(): Promise<void> {
    const { token } = JSON.parse((await adapters.sessionStore.readSession()) ?? "{}");
    await adapters.communityApi.signOut(token);
  }

  return (
    <Section title="Sign-in inbox">
      {messages.length === 0 && <Row label="Mail">None yet. Any address works.</Row>}
      {messages.slice(0, VISIBLE_MESSAGE_COUNT).map((message) => (
        <Row key={message.id} label={extractSignInCode(message) ?? message.subject}>
          {message.to}
        </Row>
      ))}
      <Row label="Session">
        <button disabled={account.status !== "signedIn" || !isOnline} onClick={expireSession}>
          Expire on server
        </button>
      </Row>
    </Section>
  );
}
