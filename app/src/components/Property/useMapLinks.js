import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { loadMapLinks } from "../../actions/places";
import { selectMapLinks } from "../../reducers/places";
import { selectSync } from "../../reducers/sync";

/** A position's `{ staticMapUrl, streetViewUrl }`, once the server has given them. */
export function useMapLinks(position) {
  const dispatch = useDispatch();
  const links = useSelector((state) => selectMapLinks(state, position));
  const { lat, lng } = position ?? {};
  // A sync that has worked shows that asking again is worth it.
  const lastSyncAt = useSelector((state) =>
    position && !links ? selectSync(state).lastSyncAt : null,
  );

  useEffect(() => {
    if (lat !== undefined && !links) dispatch(loadMapLinks({ lat, lng }));
  }, [dispatch, lat, lng, links, lastSyncAt]);

  return links;
}
