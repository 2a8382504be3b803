export * from "./assumptions.js";
export * from "./boardOrder.js";
export * from "./calculate.js";
export * from "./countries.js";
export {
  email as emailSchema,
  fieldErrors,
  id as idSchema,
} from "./fieldTypes.js";
export * from "./formats.js";
export * from "./ids.js";
export * from "./limits.js";
export * from "./merge.js";
export * from "./ops.js";
export * from "./ownership.js";
export * from "./position.js";
export * from "./rentRoll.js";
export * from "./schemas.js";
export * from "./search.js";
export * from "./serverUrl.js";
export * from "./typedNumbers.js";
export * from "./vocabulary.js";
export * from "./backoff.js";
export * from "./viewings.js";
export * from "./tasks.js";
export * from "./contacts.js";
export * from "./financing.js";
export * from "./formulas.js";
export * from "./negotiation.js";
export * from "./rentSplit.js";
