import assert from "node:assert/strict";
import { test } from "node:test";
import { readServerUrl } from "../src/index.js";

test("a server address has one spelling, however it is typed", () => {
  for (const typed of [
    "crm.example.com",
    " HTTPS://CRM.example.com/ ",
    "https://crm.example.com",
  ]) {
    assert.equal(readServerUrl(typed), "https://crm.example.com");
  }
  assert.equal(
    readServerUrl("http://192.168.1.20:3000/crm/"),
    "http://192.168.1.20:3000/crm",
  );
});

test("what is no web address is refused", () => {
  for (const typed of [
    "",
    "my server",
    "ftp://example.com",
    "https://user@example.com",
    "example.com?x=1",
  ]) {
    assert.equal(readServerUrl(typed), null, typed);
  }
});
