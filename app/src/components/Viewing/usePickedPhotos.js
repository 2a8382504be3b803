import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { recoverPickedPhotos } from "../../actions/photos";
import { selectHasWorkspace } from "../../reducers/session";

/**
 * The Viewing screen's condition, which the navigator runs from the app's start. That is when
 * Android hands over the photos of a picker that outlived the app.
 */
export function usePickedPhotos() {
  const dispatch = useDispatch();
  const hasWorkspace = useSelector(selectHasWorkspace);

  useEffect(() => {
    if (hasWorkspace) dispatch(recoverPickedPhotos());
  }, [dispatch, hasWorkspace]);

  return hasWorkspace;
}
