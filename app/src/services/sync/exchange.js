// One round with the server. The mark is always saved before what it vouches for, so that a
// kill in between cannot hide a restored server.
import { LIMITS } from "@acquisition-crm/core";

const ENVELOPE_BYTES = 1024;

export async function pushWaiting({ outbox, client, cursor }) {
  const maxBytes = LIMITS.pushBytes - ENVELOPE_BYTES;
  let maxOps = LIMITS.pushOps;
  let after = 0;

  for (;;) {
    const { ops, last } = await outbox.nextBatch({ after, maxOps, maxBytes });
    if (ops.length === 0) return;
    try {
      const { results, mark } = await client.push(ops, cursor.get().mark);
      await cursor.update({ mark });
      await outbox.settle(ops, results);
      after = last;
    } catch (error) {
      if (error.status !== 413 || ops.length === 1) throw error;
      maxOps = Math.ceil(ops.length / 2);
    }
  }
}

export async function pullChanges({ records, client, cursor }) {
  for (let hasMore = true; hasMore;) {
    const page = await client.pull({ ...cursor.get(), limit: 500 });
    await cursor.update({ mark: page.mark });
    if (page.records.length > 0) await records.storePulled(page.records);
    await cursor.update({ since: page.nextSince });
    hasMore = page.hasMore;
  }
}

/** The server was restored from a backup, and this device may hold what it lost. */
export async function startOver({ outbox, cursor }) {
  await outbox.queueEverything();
  await cursor.update({ since: undefined, mark: undefined });
}
