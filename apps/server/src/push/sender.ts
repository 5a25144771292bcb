import type { Payload } from '@asthma-diary/core/reminders/notification';
import type { ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk';

export interface Push {
  token: string;
  title: string;
  body: string;
  data: Payload;
  /** After this many seconds, an undelivered push is dropped. */
  ttl: number;
}

/** `dead` means that the app is gone from that phone. An accepted push has a ticket, to ask about later. */
export type Outcome =
  { status: 'ok'; ticket?: string } | { status: 'dead' } | { status: 'failed'; code: string };

export interface Sender {
  /** One outcome for each push, in order. */
  send(pushes: Push[]): Promise<Outcome[]>;
  /** By ticket. One whose receipt is not ready is left out. */
  receipts(tickets: string[]): Promise<Map<string, Outcome>>;
}

/** The most that Expo takes in one request to send. It takes more tickets than that. */
export const BATCH_SIZE = 100;

function outcomeOf(reply: ExpoPushTicket | ExpoPushReceipt): Outcome {
  if (reply.status === 'ok') return { status: 'ok', ticket: 'id' in reply ? reply.id : undefined };
  // The reply's message quotes the token, so only its code is passed on.
  const code = reply.details?.error ?? 'unknown';
  return code === 'DeviceNotRegistered' ? { status: 'dead' } : { status: 'failed', code };
}

export async function createExpoSender({ accessToken }: { accessToken?: string }): Promise<Sender> {
  // Loaded only where push is on, since it brings its own HTTP client.
  const { Expo } = await import('expo-server-sdk');
  const expo = new Expo({ accessToken });
  return {
    send: async (pushes) =>
      (
        await expo.sendPushNotificationsAsync(pushes.map(({ token, ...rest }) => ({ to: token, ...rest })))
      ).map(outcomeOf),
    receipts: async (tickets) =>
      new Map(
        Object.entries(await expo.getPushNotificationReceiptsAsync(tickets)).map(([ticket, receipt]) => [
          ticket,
          outcomeOf(receipt),
        ]),
      ),
  };
}
