import { memo } from "react";
import { Text } from "react-native";
import { text } from "../Common/theme";

/** A figure's text, which renders only when it reads differently. */
export const Amount = memo(function Amount({ style, negative, children }) {
  return <Text style={[style, negative && text.negative]}>{children}</Text>;
});
