import { createContext, useContext } from "react";

/** What both pages act on: `{ drafts, explain, countTurn, setWhatIfPrice, setRentsShown }`. Never changes. */
export const ControlsContext = createContext(null);
export const useControls = () => useContext(ControlsContext);

/** What both pages show and no record holds: `{ whatIfPrice, rentsShown }`. */
export const ChoicesContext = createContext(null);

/** How often a page has started to turn. */
export const TurnsContext = createContext(0);

/** The scenario of the page that a part is on. Never changes. */
export const ScenarioContext = createContext(null);
export const useScenario = () => useContext(ScenarioContext);

/** The page's deal and figures: see FiguresProvider. Its readers render at each keystroke. */
export const FiguresContext = createContext(null);
export const useFigures = () => useContext(FiguresContext);

/** `setSliding(boolean)`, which holds a phone's pages still while a finger is on the slider. */
export const SlidingContext = createContext(null);
