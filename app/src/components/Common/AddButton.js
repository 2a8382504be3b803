import { StyleSheet } from "react-native";
import { FAB } from "react-native-paper";
import { singleTap } from "./singleTap";
import { space } from "./theme";

/** The room that a list leaves at its end, so that the button covers no row. */
export const ADD_BUTTON_ROOM = 88;

/** The floating "+" of a screen that sits above a tab bar. */
export function AddButton({ label, onPress }) {
  return (
    <FAB
      icon="plus"
      accessibilityLabel={label}
      onPress={singleTap(onPress)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: space.l,
    bottom: space.l,
    borderRadius: 28,
  },
});
