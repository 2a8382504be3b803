import { Animated } from "react-native";

// Paper and the navigators ask for the native driver, and the browser warns that it has none.
for (const kind of ["timing", "spring"]) {
  const animate = Animated[kind];
  Animated[kind] = (value, config) =>
    animate(value, { ...config, useNativeDriver: false });
}
