import express from "express";

const QUARTER_MIB = 256 * 1024;

/** Reads the body as JSON whatever its declared type, since `curl -d` declares a form. */
export const jsonBody = (limit = QUARTER_MIB) =>
  express.json({ limit, type: () => true });
