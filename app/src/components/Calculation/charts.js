// Loaded on demand, by `useCharts`. The package's index would bring every kind of chart along.
import Svg from "react-native-svg";
import { VictoryBar } from "victory-native/lib/components/victory-bar";
import { VictoryPie } from "victory-native/lib/components/victory-pie";
import { memo } from "react";

const NO_LABELS = () => null;
const FILLED = { data: { fill: ({ datum }) => datum.colour, strokeWidth: 0 } };
// Victory's own container would take the touches that belong to the swipe.
const BARE = {
  standalone: false,
  padding: 0,
  labels: NO_LABELS,
  style: FILLED,
};

/** Concentric `rings`, each `{ inner, outer, slices: [{ y, colour }] }`. */
export const Rings = memo(function Rings({ size, rings }) {
  return (
    <Svg width={size} height={size}>
      {rings.map(({ inner, outer, slices }) => (
        <VictoryPie
          key={outer}
          {...BARE}
          width={size}
          height={size}
          innerRadius={inner}
          radius={outer}
          padAngle={slices.length > 1 ? 1 : 0}
          data={slices}
        />
      ))}
    </Svg>
  );
});

/** `bars` side by side, each `{ x, y, colour }` with x counting from 0. */
export const Bars = memo(function Bars({ width, height, bars }) {
  return (
    <Svg width={width} height={height}>
      <VictoryBar
        {...BARE}
        width={width}
        height={height}
        domain={{ x: [-0.5, bars.length - 0.5], y: [0, bars[0].y] }}
        barWidth={(width / bars.length) * 0.78}
        data={bars}
      />
    </Svg>
  );
});
