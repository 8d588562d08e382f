import { DECLINE_WAIT_DAYS, type Connection, type NewConnection } from '@creative-network/contract';
import type { Actor } from '../../actor.ts';
import { inTransaction, type Context } from '../../context.ts';
import { createOnce } from '../../create-once.ts';
import { Refusal } from '../../errors.ts';
import { DAY, fromNow } from '../../platform/clock.ts';
import { notify, retract } from '../notifications/notify.ts';
import { visibleProfile } from '../profiles/lookup.ts';
import { getConnection } from './lists.ts';
import { isLiveBetween, lockPair } from './pair.ts';

type Pair = Pick<Connection, 'id' | 'requesterId' | 'addresseeId'>;
type Answer = 'accepted' | 'declined' | 'withdrawn';

const PAIR_COLUMNS = ['id', 'requester_id as requesterId', 'addressee_id as addresseeId'] as const;

function refreshBoth(tx: Context, { requesterId, addresseeId }: Pair): void {
  for (const profileId of [requesterId, addresseeId])
    tx.emit({ type: 'changed', profileId, topics: ['connections', 'profiles', 'chat'] });
}

async function settle(tx: Context, pair: Pair, status: Answer): Promise<void> {
  const { id, requesterId, addresseeId } = pair;
  await tx.db
    .updateTable('connections')
    .set({ status, responded_at: tx.clock.now() })
    .where('id', '=', id)
    .execute();
  await retract(tx, 'connection_request', { recipientId: addresseeId, targetId: requesterId });
  if (status === 'accepted') {
    await notify(tx, 'connection_accepted', [
      { recipientId: requesterId, targetId: addresseeId, actorId: addresseeId },
    ]);
  }
  refreshBoth(tx, pair);
}

async function checkWaitIsOver(tx: Context, requesterId: string, addresseeId: string): Promise<void> {
  const waitStart = fromNow(tx.clock, -DECLINE_WAIT_DAYS * DAY);
  const declined = await tx.db
    .selectFrom('connections')
    .select('changed_at')
    .where((eb) => eb.and({ requester_id: requesterId, addressee_id: addresseeId, status: 'declined' }))
    .where('changed_at', '>', waitStart)
    .executeTakeFirst();
  if (!declined) return;
  const days = Math.ceil((declined.changed_at.getTime() - waitStart.getTime()) / DAY);
  throw new Refusal('conflict', `You can send another request in ${days} ${days === 1 ? 'day' : 'days'}`);
}

export async function requestConnection(
  ctx: Context,
  actor: Actor,
  input: NewConnection,
): Promise<Connection> {
  const { addresseeId } = input;
  const requesterId = actor.profileId;
  const connectionId = await createOnce(ctx, { by: actor, route: 'connections', input }, async (tx, id) => {
    await lockPair(tx, requesterId, addresseeId);
    if ((await visibleProfile(tx, actor, addresseeId)).isOwn)
      throw new Refusal('invalid', 'You cannot connect with your own profile');

    const live = await tx.db
      .selectFrom('connections')
      .select([...PAIR_COLUMNS, 'status'])
      .where(isLiveBetween(requesterId, addresseeId))
      .executeTakeFirst();
    if (live?.status === 'accepted') throw new Refusal('conflict', 'You are already connected');
    if (live?.requesterId === requesterId) throw new Refusal('conflict', 'You have already sent a request');
    if (live) {
      await settle(tx, live, 'accepted');
      return live.id;
    }

    await checkWaitIsOver(tx, requesterId, addresseeId);
    await tx.db
      .insertInto('connections')
      .values({
        id,
        requester_id: requesterId,
        addressee_id: addresseeId,
        status: 'pending',
        created_at: tx.clock.now(),
      })
      .execute();
    await notify(tx, 'connection_request', [
      { recipientId: addresseeId, targetId: requesterId, actorId: requesterId },
    ]);
    refreshBoth(tx, { id, requesterId, addresseeId });
    return id;
  });
  return getConnection(ctx, actor, connectionId);
}

async function lockConnection(tx: Context, actor: Actor, id: string): Promise<Connection> {
  const { requesterId, addresseeId } = await getConnection(tx, actor, id);
  await lockPair(tx, requesterId, addresseeId);
  return getConnection(tx, actor, id);
}

/** Repeating an answer changes nothing, so a retry is safe. */
export function answerRequest(ctx: Context, actor: Actor, id: string, answer: Answer): Promise<Connection> {
  return inTransaction(ctx, async (tx) => {
    const request = await lockConnection(tx, actor, id);
    if (answer === 'withdrawn' && request.requesterId !== actor.profileId)
      throw new Refusal('forbidden', 'Only its sender can withdraw a request');
    if (answer !== 'withdrawn' && request.addresseeId !== actor.profileId)
      throw new Refusal('forbidden', 'Only its recipient can answer a request');
    if (request.status === answer) return request;
    if (request.status !== 'pending')
      throw new Refusal('conflict', `This request was already ${request.status}`);
    await settle(tx, request, answer);
    return getConnection(tx, actor, id);
  });
}

/** Ends whatever is pending or accepted between two profiles. The caller holds the pair's lock. */
export async function disconnect(tx: Context, one: string, other: string): Promise<void> {
  const pair = await tx.db
    .deleteFrom('connections')
    .where(isLiveBetween(one, other))
    .returning(PAIR_COLUMNS)
    .executeTakeFirst();
  if (!pair) return;
  await retract(tx, 'connection_request', { recipientId: pair.addresseeId, targetId: pair.requesterId });
  await retract(tx, 'connection_accepted', { recipientId: pair.requesterId, targetId: pair.addresseeId });
  refreshBoth(tx, pair);
}

export function removeConnection(ctx: Context, actor: Actor, id: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const { status, requesterId, addresseeId } = await lockConnection(tx, actor, id);
    if (status !== 'accepted') throw new Refusal('conflict', 'You are not connected');
    await disconnect(tx, requesterId, addresseeId);
  });
}
