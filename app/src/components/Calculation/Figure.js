import { memo } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { Icon } from "../Common/Icon";
import { colors, layout, space, text } from "../Common/theme";
import { Amount } from "./Amount";
import { useControls, useFigures, useScenario } from "./contexts";
import { FIGURES } from "./figures";

function Value({ name }) {
  const { figures, currency } = useFigures();
  const { show, asks } = FIGURES[name];
  const value = figures[name];
  const request = value === null && asks?.(figures);
  if (request) return <Text style={styles.request}>{request}</Text>;
  return (
    <Amount value={value} currency={currency} show={show} style={text.figure} />
  );
}

/** A result, which shows its formula when tapped. Only its value renders when the figures change. */
export const Figure = memo(function Figure({ name, bare }) {
  const { explain } = useControls();
  const scenario = useScenario();
  const { label, caption } = FIGURES[name];

  return (
    <Pressable
      role="button"
      accessibilityHint="Shows the formula"
      onPress={() => explain({ name, scenario })}
      style={({ pressed }) => [
        styles.row,
        !bare && styles.ruled,
        pressed && layout.pressed,
      ]}
    >
      <View style={layout.fill}>
        <Text style={styles.label}>{label}</Text>
        {caption && <Text style={text.small}>{caption}</Text>}
      </View>
      <Value name={name} />
      <Icon name="information-outline" size={16} color={colors.outline} />
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: {
    ...layout.row,
    gap: space.s,
    minHeight: 44,
    paddingVertical: 2,
  },
  ruled: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  label: { ...text.body, color: colors.muted },
  request: { ...text.figure, color: colors.caution },
});
