import { memo } from "react";
import { Text } from "react-native";
import { text } from "../Common/theme";

/** A number as `show(value, currency)` words it. It is formatted only when it changes. */
export const Amount = memo(function Amount({ value, currency, show, style }) {
  return (
    <Text style={[style, value < 0 && text.negative]}>
      {show(value, currency)}
    </Text>
  );
});
