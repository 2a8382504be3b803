import { Pressable, StyleSheet, Text, View } from "react-native";
import { FieldFrame } from "./FieldFrame";
import { RADIUS, colors, layout, space, text } from "./theme";

/** One of a few options, all in view. `options` maps each value to its label. */
export function Choices({ label, options, value, onChange, error }) {
  return (
    <FieldFrame label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {Object.entries(options).map(([option, name]) => (
          <Pressable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={({ pressed }) => [
              styles.choice,
              pressed && layout.pressed,
              option === value && styles.chosen,
            ]}
          >
            <Text style={[styles.name, option === value && styles.chosenName]}>
              {name}
            </Text>
          </Pressable>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: space.s },
  choice: {
    flexGrow: 1,
    flexBasis: 112,
    minHeight: 44,
    justifyContent: "center",
    paddingHorizontal: space.s,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
  },
  chosen: { borderColor: colors.plum, backgroundColor: colors.plum },
  name: { ...text.body, fontSize: 15, textAlign: "center" },
  chosenName: { color: colors.onPlum, fontWeight: "600" },
});
