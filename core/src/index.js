export {
  email as emailSchema,
  fieldErrors,
  id as idSchema,
} from "./fieldTypes.js";
export * from "./ids.js";
export * from "./limits.js";
export * from "./merge.js";
export * from "./ops.js";
export * from "./ownership.js";
export * from "./position.js";
export * from "./schemas.js";
export * from "./vocabulary.js";
