const CONDITION = { low: "Poor", high: "Very good" };

/** What each step asks, and the words at both ends of its scale. */
export const GUIDE = {
  roof: {
    icon: "home-roof",
    hint: "Covering, gutters, chimney, insulation, signs of leaks.",
    ...CONDITION,
  },
  facade: {
    icon: "wall",
    hint: "Cracks, render, balconies, insulation, damp at the base.",
    ...CONDITION,
  },
  windows: {
    icon: "window-closed-variant",
    hint: "Age, glazing, frames, seals, shutters.",
    ...CONDITION,
  },
  heating: {
    icon: "radiator",
    hint: "Kind, year, last service, pipes, hot water.",
    ...CONDITION,
  },
  stairwell: {
    icon: "stairs",
    hint: "Entrance, stairs, lighting, wiring, fire safety.",
    ...CONDITION,
  },
  cellar: {
    icon: "home-floor-b",
    hint: "Damp, mould, ceiling, pipes, meters.",
    ...CONDITION,
  },
  vacancies: {
    icon: "door-open",
    hint: "Which units are empty, since when, and why.",
    low: "Poor: many empty",
    high: "Very good: fully let",
  },
  notes: {
    icon: "note-text-outline",
    hint: "Your overall impression, and anything else.",
    ...CONDITION,
  },
};

/** The page after the last question. */
export const SUMMARY = "summary";

export const POSITION_REASON =
  "Your position is taken once, at the start, to record where the viewing took place.";
