import { LIMITS, moneyChange } from "@acquisition-crm/core";
import { memo, useCallback, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import { adoptPrice } from "../../actions/calculation";
import { Button } from "../Common/Button";
import { format } from "../Common/format";
import { colors, layout, space } from "../Common/theme";
import { usePropertyId } from "../Common/useDeal";
import { useControls, useFigures } from "./contexts";
import { Figure } from "./Figure";
import { NumberRow } from "./NumberRow";
import { PriceSlider } from "./PriceSlider";
import { asTyped } from "./useNumberInput";

const DRAFT_ID = "whatIfPrice";
const SIGNED = { signed: true };

const PriceField = memo(NumberRow);
const SteadyButton = memo(Button);

function describeOffer(price, offer, currency) {
  if (offer === price) return "Type or slide";
  const change = moneyChange(price, offer);
  return format.wholeMoney(change, currency, SIGNED);
}

/** Tries another price on every figure of the screen. Only "Use as price" stores it. */
export function WhatIf() {
  const dispatch = useDispatch();
  const propertyId = usePropertyId();
  const { drafts, setWhatIfPrice } = useControls();
  const { property, figures, currency, whatIfPrice, isWhatIf } = useFigures();
  const price = property.purchasePrice;
  const { breakEvenPrice } = figures;

  const tryPrice = useCallback(
    (offer) => {
      drafts.set(DRAFT_ID, null);
      setWhatIfPrice(offer);
    },
    [drafts, setWhatIfPrice],
  );
  // Paper's buttons are slow to render, so their handlers read the prices when pressed.
  const latest = useRef(null);
  latest.current = { whatIfPrice, breakEvenPrice };
  const reset = useCallback(() => tryPrice(null), [tryPrice]);
  const tryBreakEven = useCallback(
    () => tryPrice(latest.current.breakEvenPrice),
    [tryPrice],
  );
  const adopt = useCallback(async () => {
    if (
      await dispatch(adoptPrice(propertyId, latest.current.whatIfPrice, format))
    )
      reset();
  }, [dispatch, propertyId, reset]);

  return (
    <View style={[layout.card, styles.card, isWhatIf && styles.marked]}>
      <PriceField
        id={DRAFT_ID}
        strong
        label="What if"
        name="What-if price"
        caption={describeOffer(price, figures.price, currency)}
        kind="money"
        unit={currency}
        value={whatIfPrice}
        placeholder={asTyped(price, "money")}
        onValue={setWhatIfPrice}
      />
      <PriceSlider
        price={price}
        offer={figures.price}
        currency={currency}
        onChange={tryPrice}
      />
      <View style={styles.breakEven}>
        <View style={layout.fill}>
          <Figure name="breakEvenPrice" bare />
        </View>
        <SteadyButton
          mode="text"
          label="Try"
          accessibilityLabel="Try the break-even price"
          compact
          disabled={breakEvenPrice === null || breakEvenPrice > LIMITS.money}
          onPress={tryBreakEven}
        />
      </View>
      {/* Mounted beforehand, so that the first move of the slider is as quick as the rest. */}
      <View style={[styles.buttons, !isWhatIf && styles.gone]}>
        <SteadyButton label="Reset" onPress={reset} style={styles.button} />
        <SteadyButton
          mode="contained"
          label="Use as price"
          onPress={adopt}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.l,
    paddingTop: space.s,
    paddingBottom: space.xs,
  },
  marked: { boxShadow: `0 0 0 2px ${colors.gold}` },
  breakEven: {
    flexDirection: "row",
    alignItems: "center",
    marginRight: -space.m,
  },
  buttons: {
    ...layout.row,
    flexWrap: "wrap",
    gap: space.s,
    paddingBottom: space.m,
  },
  button: { flexGrow: 1 },
  gone: { display: "none" },
});
