import "./platformSetup";
import "./src/services/backgroundCatchUp";
import { registerRootComponent } from "expo";
import { App } from "./App";

registerRootComponent(App);
