// What people were told is saved, and what must therefore be true at the end. It knows nothing of
// stamps or of the merge, so it cannot share their mistakes.
import assert from "node:assert/strict";
import { ADDRESS_FIELDS, POSITION_FIELDS, addressKey } from "#core";

const OWNER_FIELDS = {
  propertyId: "Property",
  viewingId: "Viewing",
  contactId: "Contact",
};
// Their ids are derived, so another phone may make one anew.
const MADE_ANEW = ["CalcInputs", "Answer", "PropertyContact"];

const topicOf = (field) => (ADDRESS_FIELDS.includes(field) ? "address" : field);
const valueOf = (record, topic) =>
  topic === "address" ? addressKey(record) : record[topic];

/** The values of the writes that nobody replaced knowingly: all that may be left at the end. */
function survivors(writes, topic) {
  const replaces = (later, write) =>
    later.phone === write.phone ||
    (topic !== "deleted" && later.saw === write.value);
  return writes
    .filter(
      (write, at) => !writes.slice(at + 1).some((w) => replaces(w, write)),
    )
    .map(({ value }) => value);
}

export function createLedger() {
  /** `writes[record key][topic]` */
  const writes = {};
  const seenDeleted = new Set();
  const returned = [];

  function checkRecord(key, record, all) {
    const ownerIsDeleted = Object.entries(OWNER_FIELDS).some(
      ([field, owner]) => all.get(`${owner}/${record[field]}`)?.deleted,
    );
    const { deleted = [], ...others } = writes[key];
    const isLink = key.startsWith("PropertyContact");
    const mayBe = isLink ? survivors(deleted, "deleted") : [deleted.length > 0];
    assert.ok(
      ownerIsDeleted ? record.deleted : mayBe.includes(record.deleted),
      `${key} must ${record.deleted ? "not " : ""}be deleted`,
    );

    for (const [topic, list] of Object.entries(others)) {
      const [value, allowed] = [valueOf(record, topic), survivors(list, topic)];
      assert.ok(
        allowed.includes(value),
        `${key} lost an edit: ${topic} is ${value}, not ${allowed.join(" or ")}`,
      );
    }
  }

  return {
    /** Notes an edit that a phone has saved over the record `before`. */
    saved(phone, { entity, id, fields }, before = {}) {
      const topics = (writes[`${entity}/${id}`] ??= {});
      for (const field of Object.keys(fields)) {
        // Which position is kept has rules of its own; here all phones need only agree on it.
        if (POSITION_FIELDS.includes(field) || fields[field] === before[field])
          continue;
        const topic = topicOf(field);
        (topics[topic] ??= []).push({
          phone,
          value: valueOf({ ...before, ...fields }, topic),
          saw: valueOf(before, topic),
        });
      }
    },

    /** A listener for a phone's "stored" events. */
    watcherFor: (phone) => (changes) => {
      for (const { entity, record } of changes) {
        const sight = `${entity}/${record.id} on ${phone}`;
        if (MADE_ANEW.includes(entity)) continue;
        if (record.deleted) seenDeleted.add(sight);
        else if (seenDeleted.has(sight)) returned.push(sight);
      }
    },

    check(serverRecords) {
      assert.deepEqual(returned, [], "A deleted record came back for a while");
      assert.deepEqual(
        [...serverRecords.keys()].sort(),
        Object.keys(writes).sort(),
        "The account does not hold exactly the records made in it",
      );
      for (const [key, record] of serverRecords)
        checkRecord(key, record, serverRecords);
    },
  };
}
