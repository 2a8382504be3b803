import { StyleSheet, Text, View } from "react-native";
import { format } from "./format";
import { colors, layout, space, text } from "./theme";

/** Factor, gross yield and cash flow, in a bar that stays above a screen's content. */
export function KeyFigures({ figures, currency }) {
  const { factor, grossYieldPct, cashFlow } = figures;
  const columns = [
    { label: "Factor", value: format.factor(factor), width: 2 },
    { label: "Gross yield", value: format.percent(grossYieldPct), width: 2.6 },
    {
      label: "Cash flow",
      value: format.money(cashFlow, currency),
      width: 3.6,
      negative: cashFlow < 0,
    },
  ];

  return (
    <View style={styles.bar}>
      <View style={styles.columns}>
        {columns.map(({ label, value, width, negative }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label} ${value}`}
            style={{ flex: width }}
          >
            <Text style={text.small}>{label}</Text>
            <Text
              numberOfLines={1}
              adjustsFontSizeToFit
              style={[styles.value, negative && text.negative]}
            >
              {value}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...layout.hairlineBelow, backgroundColor: colors.card },
  columns: {
    ...layout.readable,
    flexDirection: "row",
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  value: { ...text.price, fontSize: 20 },
});
