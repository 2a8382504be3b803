import { counted, targetsSet } from "@acquisition-crm/core";
import { memo, useCallback } from "react";
import { StyleSheet, Text, View } from "react-native";
import { format } from "../Common/format";
import { KeyFigures } from "../Common/KeyFigures";
import { colors, layout, space, text } from "../Common/theme";
import { useControls, useFigures, useScenario } from "./contexts";

const Basis = memo(function Basis({ rents, price, isWhatIf }) {
  const line = {
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.2,
  };
  return (
    <View style={[styles.band, isWhatIf && styles.marked]}>
      <View style={styles.basis}>
        <Text {...line} style={[styles.words, layout.shrink]}>
          {rents}
        </Text>
        <Text {...line} style={[styles.words, isWhatIf && styles.tried]}>
          {isWhatIf ? "What if" : "Price"} {price}
        </Text>
      </View>
    </View>
  );
});

function describeRents(units, scenario) {
  if (units.length === 0) return "No units yet";
  return scenario === "target"
    ? `${targetsSet(units)} of ${counted(units.length, "target")} set`
    : counted(units.length, "unit");
}

/** What stays in view: the key figures, and the rents and the price that they rest on. */
export function Headline() {
  const { explain } = useControls();
  const scenario = useScenario();
  const { figures, changes, units, currency, isWhatIf } = useFigures();
  const onPress = useCallback(
    (name) => explain({ name, scenario }),
    [explain, scenario],
  );

  return (
    <>
      <KeyFigures
        figures={figures}
        changes={changes}
        currency={currency}
        onPress={onPress}
      />
      <Basis
        rents={describeRents(units, scenario)}
        price={format.money(figures.price, currency)}
        isWhatIf={isWhatIf}
      />
    </>
  );
}

const styles = StyleSheet.create({
  band: { backgroundColor: colors.plumTint },
  marked: { backgroundColor: colors.gold },
  basis: {
    ...layout.readable,
    ...layout.row,
    justifyContent: "space-between",
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
  },
  words: { ...text.small, fontSize: 13, lineHeight: 18, color: colors.text },
  tried: { fontWeight: "700" },
});
