import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useMemo, useReducer, useState } from "react";
import { Keyboard } from "react-native";
import { ChoicesContext, ControlsContext, TurnsContext } from "./contexts";
import { createDrafts } from "./drafts";
import { FiguresProvider } from "./FiguresProvider";
import { FormulaDialog } from "./FormulaDialog";
import { RENTS_FOLDED } from "./Rents";
import { ScenarioPager } from "./ScenarioPager";

export function Calculation() {
  const navigation = useNavigation();
  const [whatIfPrice, setWhatIfPrice] = useState(null);
  const [rentsShown, setRentsShown] = useState(RENTS_FOLDED);
  const [explained, setExplained] = useState(null);
  const [turns, countTurn] = useReducer((count) => count + 1, 0);
  const choices = useMemo(
    () => ({ whatIfPrice, rentsShown }),
    [whatIfPrice, rentsShown],
  );
  const [controls] = useState(() => ({
    drafts: createDrafts(),
    countTurn,
    setWhatIfPrice,
    setRentsShown,
    explain(figure) {
      Keyboard.dismiss();
      setExplained(figure);
    },
  }));

  useFocusEffect(
    useCallback(() => {
      // Only the screen's edge goes back, so that a swipe to Current does not leave.
      navigation.getParent().setOptions({ fullScreenGestureEnabled: false });
      return () => {
        setWhatIfPrice(null);
        setExplained(null);
        controls.drafts.clear();
      };
    }, [navigation, controls]),
  );

  return (
    <ControlsContext value={controls}>
      <ChoicesContext value={choices}>
        <TurnsContext value={turns}>
          <ScenarioPager />
        </TurnsContext>
        {explained && (
          <FiguresProvider scenario={explained.scenario} inView>
            <FormulaDialog
              name={explained.name}
              onClose={() => setExplained(null)}
            />
          </FiguresProvider>
        )}
      </ChoicesContext>
    </ControlsContext>
  );
}
