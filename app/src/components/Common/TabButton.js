import { PlatformPressable } from "@react-navigation/elements";
import { StyleSheet } from "react-native";
import { singleTap } from "./singleTap";

/** A bottom tab. It lies under a form's "Save", so it lets a double tap pass. */
export function TabButton({ onPress, style, ...button }) {
  return (
    <PlatformPressable
      {...button}
      onPress={singleTap(onPress)}
      style={[style, styles.centred]}
    />
  );
}

const styles = StyleSheet.create({ centred: { justifyContent: "center" } });
