import { STAGES } from "@acquisition-crm/core";
import { useEffect, useRef } from "react";
import { Pressable, ScrollView, StyleSheet, Text } from "react-native";
import { colors, space } from "../Common/theme";

const LEAD_IN = 72;

/** Every stage with its count, to jump between the columns. */
export function StageStrip({ columns, current, onChoose }) {
  const scroller = useRef(null);
  const offsets = useRef({});

  useEffect(() => {
    scroller.current?.scrollTo({
      x: Math.max(0, (offsets.current[current] ?? 0) - LEAD_IN),
    });
  }, [current]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      {Object.entries(STAGES).map(([stage, name]) => (
        <Pressable
          key={stage}
          role="button"
          aria-label={`${name}, ${columns[stage].length}`}
          onPress={() => onChoose(stage)}
          onLayout={({ nativeEvent }) =>
            (offsets.current[stage] = nativeEvent.layout.x)
          }
          style={({ pressed }) => [
            styles.stage,
            stage === current && styles.current,
            pressed && styles.pressed,
          ]}
        >
          <Text style={[styles.name, stage === current && styles.currentName]}>
            {name} <Text style={styles.count}>{columns[stage].length}</Text>
          </Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.plum },
  stage: {
    minHeight: 44,
    justifyContent: "center",
    paddingHorizontal: space.m,
    borderBottomWidth: 3,
    borderColor: colors.plum,
  },
  current: { borderColor: colors.onPlum },
  pressed: { backgroundColor: colors.onPlumField },
  name: { fontSize: 14, fontWeight: "500", color: colors.onPlumMuted },
  currentName: { color: colors.onPlum },
  count: { fontWeight: "700", fontVariant: ["tabular-nums"] },
});
