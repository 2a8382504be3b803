import { parentFieldOf, validateFields } from "@acquisition-crm/core";
import { memo } from "react";
import { useDispatch } from "react-redux";
import { saveWhileTyping } from "../../actions/records";
import { usePropertyId } from "../Common/useDeal";
import { NumberRow } from "./NumberRow";

export const draftIdOf = (recordId, field) => `${recordId}.${field}`;

/** A NumberRow for one `field` of the property, of its inputs or of a unit. */
export const StoredNumber = memo(function StoredNumber({
  entity,
  recordId,
  field,
  ...row
}) {
  const dispatch = useDispatch();
  const propertyId = usePropertyId();
  const id = recordId ?? propertyId;

  function store(value) {
    if (value === row.value) return;
    const parent = parentFieldOf(entity) && { propertyId };
    dispatch(
      saveWhileTyping({ entity, id, fields: { ...parent, [field]: value } }),
    );
  }

  return (
    <NumberRow
      {...row}
      id={draftIdOf(id, field)}
      check={(value) => validateFields(entity, { [field]: value })?.[field]}
      onValue={store}
    />
  );
});
