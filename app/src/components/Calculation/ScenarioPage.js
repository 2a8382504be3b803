import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { layout, space } from "../Common/theme";
import { FiguresProvider } from "./FiguresProvider";
import { Headline } from "./Headline";
import { Sections } from "./Sections";

const HEADLINE = <Headline />;

/** One scenario: its key figures above the scrolling sections. `scroll` is a `sharedScroll`. */
export const ScenarioPage = memo(function ScenarioPage({
  scenario,
  inView,
  scrollEnabled,
  scroll,
}) {
  return (
    // `inert` keeps a browser's Tab key off the page that is out of view.
    <View inert={!inView} testID={`${scenario} page`} style={layout.fill}>
      <FiguresProvider scenario={scenario} inView={inView}>
        {HEADLINE}
        <KeyboardAwareScrollView
          ref={(view) => scroll.attach(scenario, view)}
          testID={`${scenario} sections`}
          onScroll={({ nativeEvent }) =>
            inView && scroll.lead(scenario, nativeEvent.contentOffset.y)
          }
          scrollEnabled={scrollEnabled}
          // Room for a field's error above the keyboard.
          bottomOffset={2 * space.xxl}
          disableScrollOnKeyboardHide
          directionalLockEnabled
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Sections />
        </KeyboardAwareScrollView>
      </FiguresProvider>
    </View>
  );
});

const styles = StyleSheet.create({
  content: { ...layout.readable, padding: space.m, gap: space.m },
});
