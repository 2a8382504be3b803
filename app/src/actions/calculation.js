import { currencyOf, parentFieldOf } from "@acquisition-crm/core";
import { selectProperty } from "../reducers/deals";
import { fieldsTyped, selectRecord, selectUnsaved } from "../reducers/records";
import { activity, saveEdits, saveWhileTyping } from "./records";

const beingWritten = new Set();

// Keystrokes that come during a write share the next one. Were each to queue its own, a slow disk
// would still be writing "300" long after "300.000" had been taken back.
const saveLatest = (edit) => async (dispatch, getState) => {
  const key = `${edit.entity} ${edit.id}`;
  if (beingWritten.has(key)) return void dispatch(fieldsTyped(edit));

  const unsaved = () => selectUnsaved(getState(), edit.entity, edit.id);
  beingWritten.add(key);
  const writing = dispatch(saveWhileTyping(edit));
  const written = unsaved();
  await writing;
  beingWritten.delete(key);
  if (unsaved() && unsaved() !== written)
    dispatch(saveLatest({ ...edit, fields: unsaved() }));
};

/** A keystroke in one `field` of a property, of its inputs or of one of its units. */
export const enterNumber =
  ({ entity, id, propertyId, field }, value) =>
  (dispatch, getState) => {
    const parent = parentFieldOf(entity) && { propertyId };
    const record = selectRecord(getState(), entity, id, parent?.propertyId);
    if (value === (record?.[field] ?? null)) return;
    dispatch(saveLatest({ entity, id, fields: { ...parent, [field]: value } }));
  };

/** Makes a what-if price the property's price, and logs the change. `format` words the amounts. */
export const adoptPrice =
  (propertyId, purchasePrice, format) => (dispatch, getState) => {
    const property = selectProperty(getState(), propertyId);
    const [from, to] = [property.purchasePrice, purchasePrice].map((price) =>
      format.money(price, currencyOf(property.country)),
    );
    return dispatch(
      saveEdits(
        { entity: "Property", id: propertyId, fields: { purchasePrice } },
        activity("note", `Price changed from ${from} to ${to}`, { propertyId }),
      ),
    );
  };
