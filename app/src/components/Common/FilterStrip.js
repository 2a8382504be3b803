import { Pressable, StyleSheet, Text, View } from "react-native";
import { colors, layout, space } from "./theme";

/** Continues a plum header with a list's filters. `options` maps each value to its label. */
export function FilterStrip({ label, options, value, onChange }) {
  return (
    <View style={styles.strip}>
      <View role="radiogroup" aria-label={label} style={styles.filters}>
        {Object.entries(options).map(([option, name]) => (
          <Pressable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={({ pressed }) => [
              styles.filter,
              option === value && styles.chosen,
              pressed && { backgroundColor: colors.onPlumField },
            ]}
          >
            <Text style={[styles.name, option === value && styles.chosenName]}>
              {name}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { backgroundColor: colors.plum },
  filters: { ...layout.readable, flexDirection: "row", flexWrap: "wrap" },
  filter: {
    flexGrow: 1,
    minHeight: 44,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.m,
    borderBottomWidth: 3,
    borderColor: colors.plum,
  },
  chosen: { borderColor: colors.onPlum },
  name: { fontSize: 14, fontWeight: "500", color: colors.onPlumMuted },
  chosenName: { color: colors.onPlum },
});
