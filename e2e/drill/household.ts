/** One account on two phones, and a journal of every save that a phone has confirmed. */
import { randomUUID } from 'node:crypto';
import { Unreachable } from '@asthma-diary/client/api/request';
import { beginDiary } from '@asthma-diary/client/diary/beginDiary';
import { addDocument } from '@asthma-diary/client/documents/documents';
import { envelopesById } from '@asthma-diary/client/store/envelopes';
import { ApiError } from '@asthma-diary/core/api/errors';
import { eventually } from '@asthma-diary/server/testing/eventually';
import { documentOf, pdfOf } from '@asthma-diary/server/testing/files';
import { reading } from '@asthma-diary/server/testing/records';
import { createPhone, type Phone, pick, type World } from './phone';

export interface Entry {
  kind: 'reading' | 'document';
  /** Unique, and kept in the note or title, so that a copy under another id is noticed. */
  mark: string;
  /** Of the edit that must win. */
  version?: string;
  value?: number;
  isDeleted?: boolean;
}

export function createHousehold(world: World) {
  const credentials = { email: `${randomUUID()}@example.org`, password: randomUUID(), device: 'Drill' };
  const phones = [createPhone(world), createPhone(world)];
  const journal = new Map<string, Entry>();
  const household = {
    credentials,
    phones,
    journal,
    saves: 0,
    deletedAccountId: undefined as string | undefined,
  };

  /** What its owner does when the app asks: sign in, or make the account if the server has none. */
  async function enter(phone: Phone): Promise<void> {
    await phone.accounts.signIn(credentials, { askToJoin: async () => true }).catch((error) => {
      if (error.code !== 'wrongCredentials') throw error;
      return phone.accounts.signUp(credentials);
    });
  }

  async function saveReading({ diary: { store } }: Phone, personId: string, id?: string): Promise<void> {
    const mark = journal.get(id)?.mark ?? randomUUID();
    const value = 100 + Math.floor(Math.random() * 500);
    const saved = await store.transact(async (transaction) => {
      if (id && !(await transaction.get('reading', id))) return undefined;
      const record = {
        kind: 'reading',
        id: id ?? randomUUID(),
        personId,
        ...reading({ note: mark, value }).body,
      };
      await transaction.save([record]);
      return (await envelopesById(transaction.sql, [record.id])).get(record.id);
    });
    if (!saved) return;
    household.saves++;
    const known = journal.get(saved.id);
    if (saved.version > (known?.version ?? ''))
      journal.set(saved.id, { ...known, kind: 'reading', mark, version: saved.version, value });
  }

  async function saveDocument({ diary: { store } }: Phone, personId: string): Promise<void> {
    const bytes = pdfOf(20_000);
    const { mime, sizeBytes, sha256 } = documentOf(bytes).body;
    const label = { title: randomUUID(), category: pick(['finding', 'emergencyPlan']) };
    const id = await addDocument(store, personId, label, {
      bytes: new Uint8Array(bytes),
      facts: { mime, sizeBytes, sha256 },
    });
    household.saves++;
    journal.set(id, { kind: 'document', mark: label.title });
  }

  async function write(phone: Phone): Promise<void> {
    const { store } = phone.diary;
    const [person] = await store.list('person');
    if (!person) return;
    const action = pick(['add', 'add', 'add', 'add', 'edit', 'edit', 'edit', 'delete', 'document']);
    if (action === 'document') return saveDocument(phone, person.id);
    const id = pick([...journal.keys()]);
    const held = id && (await store.get(journal.get(id).kind, id));
    if (action === 'add' || !held) return saveReading(phone, person.id);
    if (action === 'edit') return saveReading(phone, person.id, held.kind === 'reading' ? id : undefined);
    await store.remove([id]);
    household.saves++;
    journal.get(id).isDeleted = true;
  }

  return Object.assign(household, {
    enter,
    async begin(): Promise<void> {
      await phones[0].diaries.openLocal();
      await beginDiary(phones[0].diary.store, {});
      await eventually(() => phones[0].accounts.signUp(credentials).catch(() => enter(phones[0])));
      await eventually(() => enter(phones[1]));
    },

    /** One moment of use. Only the network and the server may fail it. */
    async use(phone: Phone): Promise<void> {
      if (household.deletedAccountId) return;
      if (!phone.diary.signIn.ended) return write(phone);
      await enter(phone).catch((error) => {
        if (!(error instanceof Unreachable || error instanceof ApiError)) throw error;
      });
    },

    /** The second phone is offline meanwhile, and learns of it only after the restore. */
    async deleteAccount(): Promise<void> {
      const [first, second] = phones;
      household.deletedAccountId = first.diary.signIn.accountId;
      second.network = 'offline';
      await eventually(() => first.diary && first.accounts.deleteAccount(first.diary, credentials.password));
    },
  });
}

export type Household = ReturnType<typeof createHousehold>;
