import { memo } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { layout, space } from "../Common/theme";
import { FiguresProvider } from "./FiguresProvider";
import { Headline } from "./Headline";
import { Sections } from "./Sections";

const Content = memo(function Content({ scenario, scrollEnabled, scroll }) {
  return (
    <>
      <Headline />
      <KeyboardAwareScrollView
        ref={(view) => scroll.attach(scenario, view)}
        testID={`${scenario} sections`}
        onScroll={({ nativeEvent }) =>
          scroll.moved(scenario, nativeEvent.contentOffset.y)
        }
        scrollEnabled={scrollEnabled}
        // Room for a field's error above the keyboard.
        bottomOffset={2 * space.xxl}
        disableScrollOnKeyboardHide
        directionalLockEnabled
        keyboardShouldPersistTaps="handled"
        style={styles.pane}
        contentContainerStyle={styles.content}
      >
        <Sections />
      </KeyboardAwareScrollView>
    </>
  );
});

/** One scenario: its key figures above the scrolling sections. */
export function ScenarioPage({ scenario, inView, ...scrolling }) {
  return (
    // `inert` keeps a browser's Tab key off the page that is out of view.
    <View inert={!inView} testID={`${scenario} page`} style={styles.pane}>
      <FiguresProvider scenario={scenario} inView={inView}>
        <Content scenario={scenario} {...scrolling} />
      </FiguresProvider>
    </View>
  );
}

const inBrowser = (style) => Platform.select({ web: style });

const styles = StyleSheet.create({
  // A browser leaves sideways drags to the pager and the slider.
  pane: {
    flex: 1,
    ...inBrowser({ touchAction: "pan-y pinch-zoom", contain: "strict" }),
  },
  content: {
    ...layout.readable,
    padding: space.m,
    gap: space.m,
    // Out of the flex chain, which would measure every row again at each keystroke.
    ...inBrowser({ position: "absolute" }),
  },
});
