import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { stopPlayback, stopRecording } from "../../actions/voiceNotes";

const SHOWS_RECORDING = ["Viewing", "ViewingCamera"];

/**
 * A recording goes on from step to step and in the camera. Leaving for any other screen saves
 * it, so that the microphone is never on out of sight.
 */
export function useSoundWhileOpen() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  useEffect(() => {
    function end() {
      dispatch(stopRecording());
      dispatch(stopPlayback());
    }
    const unlisten = navigation.addListener("state", ({ data }) => {
      if (!SHOWS_RECORDING.includes(data.state.routes.at(-1).name)) end();
    });
    return () => {
      unlisten();
      end();
    };
  }, [dispatch, navigation]);
}
