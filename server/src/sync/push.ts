import { mergeRecords } from '@tracker/domain/schema/merge';
import { setNoLaterThan } from '@tracker/domain/schema/parts';
import {
  MAX_PUSH_RECORDS,
  type PushResponse,
  type PushResult,
  type SyncRecord,
} from '@tracker/domain/schema/sync';
import type { Caller } from '../auth/accounts';
import type { Context } from '../context';
import type { Trx } from '../db/tables';
import { LARGEST_GROUP } from '../db/together';
import { inGroups } from '../db/transact';
import { accountDeleted } from '../http/refusal';
import { admit, type Admission } from './admit';
import { isFromTheFuture, isLatestClaim } from './clamp';
import { ACCOUNT_BYTES, ACCOUNT_FULL, growthOf } from './quota';
import { addressOf, keyOf, readHeld, type Owned } from './store';
import {
  append,
  lockFreeStreams,
  lockStream,
  stampAfter,
  type Addition,
  type Streams,
} from './streams';

/** A group of pushes this small is no more work than one of the largest. */
const FEW_RECORDS = MAX_PUSH_RECORDS / LARGEST_GROUP;

interface Push {
  caller: Caller;
  admissions: Admission[];
}

/** A transaction's view of the records that its pushes name, by `keyOf`. */
interface Draft {
  trx: Trx;
  now: number;
  held: Map<string, Owned>;
  changed: Map<string, Addition>;
  /** How many more bytes each user may store. */
  room: Map<string, number>;
}

const keyOfOwned = ({ userId, record }: Owned) => keyOf(addressOf(userId, record));

const isSame = (a: SyncRecord | undefined, b: SyncRecord) =>
  a === b || JSON.stringify(a) === JSON.stringify(b);

async function settle(
  { trx, now }: Draft,
  caller: Caller,
  held: SyncRecord | undefined,
  sent: SyncRecord,
) {
  if (!isFromTheFuture(sent, now)) return mergeRecords(held, sent);
  const isLatest = await isLatestClaim(trx, caller.tokenHash, sent);
  if (held && !isLatest) return held;
  return mergeRecords(held, setNoLaterThan(sent, stampAfter(held, now)));
}

/** A full account can still delete, and change what takes no more room. */
function takeRoom({ room }: Draft, userId: string, bytes: number) {
  const left = (room.get(userId) ?? 0) - bytes;
  if (bytes > 0 && left < 0) return false;
  room.set(userId, left);
  return true;
}

/** Merges the admitted records into the draft, in the order sent. */
async function merge(draft: Draft, { caller, admissions }: Push): Promise<PushResponse> {
  const { userId, epoch } = caller;
  const results: PushResult[] = [];
  for (const admission of admissions) {
    if ('reason' in admission) {
      results.push({ status: 'refused', reason: admission.reason });
      continue;
    }
    const sent = admission.record;
    const key = keyOfOwned({ userId, record: sent });
    const before = (draft.changed.get(key) ?? draft.held.get(key))?.record;
    if (!takeRoom(draft, userId, growthOf(before, mergeRecords(before, sent)))) {
      results.push({ status: 'refused', reason: ACCOUNT_FULL });
      continue;
    }
    const record = await settle(draft, caller, before, sent);
    if (!isSame(before, record))
      draft.changed.set(key, { userId, record, held: draft.held.get(key)?.record });
    results.push(isSame(sent, record) ? { status: 'stored' } : { status: 'replaced', record });
  }
  return { epoch, serverTime: draft.now, results };
}

const addressesIn = ({ caller, admissions }: Push) =>
  admissions.flatMap((entry) => ('record' in entry ? addressOf(caller.userId, entry.record) : []));

/** Answers the pushes whose streams are locked, in as many trips to the database as one takes. */
async function store({ clock, pushListeners }: Context, streams: Streams, pushes: readonly Push[]) {
  const { trx, heads } = streams;
  const found = await readHeld(trx, pushes.flatMap(addressesIn));
  const held = new Map(found.map((owned) => [keyOfOwned(owned), owned]));
  const room = new Map([...heads].map(([id, head]) => [id, ACCOUNT_BYTES - head.stored_bytes]));
  const draft: Draft = { trx, now: clock.now(), held, changed: new Map(), room };

  const answers: (PushResponse | undefined)[] = [];
  for (const push of pushes)
    answers.push(heads.has(push.caller.userId) ? await merge(draft, push) : undefined);

  const changed = [...draft.changed.values()];
  await append(streams, changed);
  if (changed.length > 0)
    for (const listener of pushListeners) await listener(trx, changed, draft.now);
  return answers;
}

/** A push is answered for each record, and only once all of them are committed. */
export function pushReceiver(context: Context) {
  const { db } = context;
  const together = inGroups(db, async (trx, pushes: readonly Push[]) => {
    const streams = await lockFreeStreams(
      trx,
      pushes.map(({ caller }) => caller.userId),
    );
    return store(context, streams, pushes);
  });

  async function alone(push: Push) {
    const [answer] = await db
      .transaction()
      .execute(async (trx) => store(context, await lockStream(trx, push.caller.userId), [push]));
    if (!answer) throw accountDeleted();
    return answer;
  }

  // A large push goes alone, and so does one whose account is busy: no group waits for either.
  return async (caller: Caller, sent: unknown[]) => {
    const push = { caller, admissions: sent.map(admit) };
    const grouped = sent.length <= FEW_RECORDS ? await together(push) : undefined;
    return grouped ?? alone(push);
  };
}
