import {
  atPrice,
  calculate,
  currencyOf,
  keyFigureChanges,
  payoff,
  rentSplit,
} from "@acquisition-crm/core";
import { useContext, useMemo } from "react";
import { useDeal } from "../Common/useDeal";
import {
  ChoicesContext,
  FiguresContext,
  ScenarioContext,
  TurnsContext,
} from "./contexts";
import { useSettled } from "./useSettled";

// Longer than the gap between two keystrokes.
const OUT_OF_VIEW_MS = 500;

function describe({ deal, choices }, scenario) {
  const { whatIfPrice, rentsShown } = choices;
  const isWhatIf =
    whatIfPrice !== null && whatIfPrice !== deal.property.purchasePrice;
  const tried = isWhatIf ? atPrice(deal, whatIfPrice) : deal;
  const figures = calculate(tried, scenario);
  const { months, debtByYear } = payoff(figures);

  return {
    ...deal,
    whatIfPrice,
    isWhatIf,
    rentsShown,
    currency: currencyOf(deal.property.country),
    figures: {
      ...figures,
      payoffMonths: months,
      debtByYear,
      split: rentSplit(figures),
    },
    changes:
      scenario === "target"
        ? keyFigureChanges(calculate(tried, "current"), figures)
        : undefined,
  };
}

/**
 * Calculates one scenario for the parts below it, of which only those that read the figures
 * render again. A page that is out of view catches up when typing pauses or a turn starts.
 */
export function FiguresProvider({ scenario, inView, children }) {
  const deal = useDeal();
  const choices = useContext(ChoicesContext);
  const latest = useMemo(() => ({ deal, choices }), [deal, choices]);
  const settled = useSettled(latest, OUT_OF_VIEW_MS, useContext(TurnsContext));
  const source = inView ? latest : settled;
  const described = useMemo(
    () => describe(source, scenario),
    [source, scenario],
  );

  return (
    <ScenarioContext value={scenario}>
      <FiguresContext value={described}>{children}</FiguresContext>
    </ScenarioContext>
  );
}
