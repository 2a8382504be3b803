import { memo } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { Icon } from "../Common/Icon";
import { colors, layout, space, text } from "../Common/theme";
import { useControls, useFigures, useScenario } from "./contexts";
import { FIGURES } from "./figures";

const MARK = (
  <Icon name="information-outline" size={16} color={colors.outline} />
);

const Label = memo(function Label({ label, caption }) {
  return (
    <View style={layout.fill}>
      <Text style={styles.label}>{label}</Text>
      {caption && <Text style={text.small}>{caption}</Text>}
    </View>
  );
});

const Row = memo(function Row({ name, shown, negative, prompt, bare }) {
  const { explain } = useControls();
  const scenario = useScenario();
  const { label, caption } = FIGURES[name];

  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${shown}`}
      accessibilityHint="Shows the formula"
      onPress={() => explain({ name, scenario })}
      style={({ pressed }) => [
        styles.row,
        !bare && styles.ruled,
        pressed && layout.pressed,
      ]}
    >
      <Label label={label} caption={caption} />
      <Text
        style={[
          text.figure,
          negative && text.negative,
          prompt && styles.prompt,
        ]}
      >
        {shown}
      </Text>
      {MARK}
    </Pressable>
  );
});

/** A result, which shows its formula when tapped. `missing` stands in while it is unknown. */
export function Figure({ name, missing, bare }) {
  const { figures, currency } = useFigures();
  const value = figures[name];
  const prompt = value === null && missing;
  return (
    <Row
      name={name}
      shown={prompt || FIGURES[name].show(value, currency)}
      negative={value < 0}
      prompt={Boolean(prompt)}
      bare={bare}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    ...layout.row,
    gap: space.s,
    minHeight: 44,
    paddingVertical: space.xs,
  },
  ruled: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  label: { ...text.body, color: colors.muted },
  prompt: { color: colors.caution },
});
