import { QUESTIONS, QUESTION_KEYS } from "@acquisition-crm/core";
import { Pressable, StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { selectAnswers } from "../../reducers/viewings";
import { Icon } from "../Common/Icon";
import { TOUCH_SIZE, colors, layout } from "../Common/theme";
import { GUIDE } from "./questions";

/** Jumps to any question, since a tour rarely starts on the roof. A rated one is filled. */
export function StepDots({ viewingId, step, onChoose }) {
  const answers = useSelector((state) => selectAnswers(state, viewingId));

  return (
    <View style={styles.bar}>
      <View role="tablist" aria-label="Steps" style={styles.dots}>
        {QUESTION_KEYS.map((key) => {
          const rating = answers[key]?.rating;
          return (
            <Pressable
              key={key}
              role="tab"
              aria-label={QUESTIONS[key] + (rating ? `, rated ${rating}` : "")}
              aria-selected={key === step}
              onPress={() => onChoose(key)}
              style={({ pressed }) => [
                styles.target,
                key === step && styles.current,
                pressed && layout.pressed,
              ]}
            >
              <View style={[styles.dot, rating && styles.rated]}>
                <Icon
                  name={GUIDE[key].icon}
                  size={20}
                  color={rating ? colors.onPlum : colors.plum}
                />
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...layout.hairlineBelow, backgroundColor: colors.card },
  dots: { ...layout.readable, flexDirection: "row" },
  target: {
    flex: 1,
    height: TOUCH_SIZE + 3,
    alignItems: "center",
    justifyContent: "center",
    borderBottomWidth: 3,
    borderColor: "transparent",
  },
  current: { borderColor: colors.plum },
  dot: {
    width: 32,
    height: 32,
    borderRadius: 16,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.plumTint,
  },
  rated: { backgroundColor: colors.plum },
});
