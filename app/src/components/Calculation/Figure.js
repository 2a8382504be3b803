import { memo } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { Icon } from "../Common/Icon";
import { singleTap } from "../Common/singleTap";
import { colors, layout, space, text } from "../Common/theme";
import { usePropertyId } from "../Common/useDeal";
import { Amount } from "./Amount";
import { useControls, useFigures, useScenario } from "./contexts";
import { FIGURES } from "./figures";
import { draftIdOf } from "./StoredNumber";

function Value({ name }) {
  const { figures, currency } = useFigures();
  return (
    <Amount
      value={figures[name]}
      currency={currency}
      show={FIGURES[name].show}
      style={text.figure}
    />
  );
}

// Only the value renders when the figures change.
const Row = memo(function Row({ name, bare, words, field }) {
  const { drafts, explain } = useControls();
  const propertyId = usePropertyId();
  const scenario = useScenario();
  const { label, caption } = FIGURES[name];

  return (
    <Pressable
      role="button"
      accessibilityHint={field ? "Goes to the field" : "Shows the formula"}
      onPress={singleTap(() =>
        field
          ? drafts.focus(draftIdOf(propertyId, field), scenario)
          : explain({ name, scenario }),
      )}
      style={({ pressed }) => [
        styles.row,
        !bare && styles.ruled,
        pressed && layout.pressed,
      ]}
    >
      <View style={styles.names}>
        <Text style={styles.label}>{label}</Text>
        {caption && <Text style={text.small}>{caption}</Text>}
      </View>
      {field ? (
        <Text style={styles.request}>{words}</Text>
      ) : (
        <Value name={name} />
      )}
      <Icon
        name={field ? "pencil-outline" : "information-outline"}
        size={16}
        color={colors.outline}
      />
    </Pressable>
  );
});

/** A result, which shows its formula when tapped, or leads to the field that it still needs. */
export function Figure({ name, bare }) {
  const described = useFigures();
  const request =
    described.figures[name] === null && FIGURES[name].asks?.(described);
  return <Row name={name} bare={bare} {...request} />;
}

const styles = StyleSheet.create({
  row: {
    ...layout.row,
    flexWrap: "wrap",
    alignContent: "center",
    justifyContent: "flex-end",
    gap: space.s,
    minHeight: 44,
    paddingVertical: 2,
  },
  ruled: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  names: { flex: 1, minWidth: 72 },
  label: { ...text.body, color: colors.muted },
  request: { ...text.figure, color: colors.caution },
});
