import { rentSplit } from "@acquisition-crm/core";
import { memo, useMemo } from "react";
import { StyleSheet, Text, View, useWindowDimensions } from "react-native";
import { FittedText } from "../Common/FittedText";
import { format } from "../Common/format";
import { colors, layout, space, text } from "../Common/theme";
import { useFigures } from "./contexts";
import { CHART_COLOURS, Swatch } from "./Swatch";
import { useCardWidth } from "./useCardWidth";
import { useCharts } from "./useCharts";
import { useSettled } from "./useSettled";

const SIZE = 136;
const HOLE = 46;
const RING = 62;
const LEGEND_WIDTH = 168;
const REDRAW_MS = 40;

const COSTS = [
  { name: "interest", label: "Interest", colour: CHART_COLOURS.strong },
  { name: "repayment", label: "Repayment", colour: CHART_COLOURS.soft },
  { name: "management", label: "Management", colour: CHART_COLOURS.neutral },
  { name: "reserve", label: "Reserve", colour: CHART_COLOURS.warm },
];

/** The costs and what is left. Where they exceed the rent, a red arc spans the uncovered part. */
function ringsOf(split, rent) {
  const parts = [...COSTS, { name: "left", colour: colors.positive }]
    .map(({ name, colour }) => ({ y: split[name], colour }))
    .filter(({ y }) => y > 0);
  const slices = parts.length > 0 ? parts : [{ y: 1, colour: colors.hairline }];
  const rings = [{ inner: HOLE, outer: RING, slices }];
  if (split.shortfall === 0) return rings;
  const cover = [
    { y: rent, colour: "transparent" },
    { y: split.shortfall, colour: colors.negative },
  ];
  return [...rings, { inner: RING + 2, outer: SIZE / 2, slices: cover }];
}

const Drawing = memo(function Drawing({ figures }) {
  const charts = useCharts();
  const drawn = useSettled(figures, REDRAW_MS);
  const rings = useMemo(
    () => ringsOf(rentSplit(drawn), drawn.monthlyRent),
    [drawn],
  );
  return charts ? (
    <charts.Rings size={SIZE} rings={rings} />
  ) : (
    <View style={styles.blank} />
  );
});

const Line = memo(function Line({ label, colour, amount, total, negative }) {
  return (
    <View accessible style={styles.line}>
      {colour && <Swatch colour={colour} />}
      <Text
        numberOfLines={1}
        style={[text.muted, layout.fill, total && styles.total]}
      >
        {label}
      </Text>
      <Text
        style={[
          styles.amount,
          total && styles.total,
          negative && text.negative,
        ]}
      >
        {amount}
      </Text>
    </View>
  );
});

/** Where a month's rent goes, with the cash flow in the middle. */
export function RentDonut() {
  const { figures, currency } = useFigures();
  const { fontScale } = useWindowDimensions();
  const sideBySide =
    useCardWidth() >= SIZE + space.m + LEGEND_WIDTH * fontScale;
  const split = rentSplit(figures);
  const money = (value) => format.money(value, currency);
  const short = split.shortfall > 0;

  return (
    <View style={[styles.chart, sideBySide && layout.row]}>
      <View aria-hidden testID="donut" style={styles.donut}>
        <Drawing figures={figures} />
        <View style={styles.hole}>
          <FittedText
            size={18}
            width={2 * HOLE - space.s}
            style={[text.price, short && text.negative]}
          >
            {format.wholeMoney(figures.cashFlow, currency)}
          </FittedText>
          <Text allowFontScaling={false} style={text.small}>
            per month
          </Text>
        </View>
      </View>
      <View style={[styles.legend, sideBySide && layout.fill]}>
        <Line total label="Rent" amount={money(figures.monthlyRent)} />
        {COSTS.map(({ name, label, colour }) => (
          <Line
            key={name}
            label={label}
            colour={colour}
            amount={money(split[name])}
          />
        ))}
        <Line
          total
          label={short ? "Shortfall" : "Left over"}
          colour={short ? colors.negative : colors.positive}
          amount={money(figures.cashFlow)}
          negative={short}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.m },
  donut: {
    width: SIZE,
    height: SIZE,
    alignSelf: "center",
    pointerEvents: "none",
  },
  blank: {
    flex: 1,
    margin: SIZE / 2 - RING,
    borderRadius: RING,
    borderWidth: RING - HOLE,
    borderColor: colors.hairline,
  },
  hole: {
    ...StyleSheet.absoluteFillObject,
    alignItems: "center",
    justifyContent: "center",
  },
  legend: { gap: space.xs },
  line: { ...layout.row, gap: 6, minHeight: 20 },
  amount: { ...text.muted, color: colors.text },
  total: { fontWeight: "700", color: colors.text },
});
