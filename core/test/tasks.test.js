import assert from "node:assert/strict";
import { test } from "node:test";
import {
  calendarDateOf,
  createFormats,
  groupTasks,
  noonOn,
  taskProblems,
} from "../src/index.js";

const MINUTE = 60_000;

for (const [zone, time, minutesToMidnight] of [
  ["Europe/Berlin", "2027-01-06T00:30:00+01:00", 1410],
  ["America/Los_Angeles", "2027-01-06T23:30:00-08:00", 30],
]) {
  test(`at ${time} in ${zone} a task due that day is under Today until midnight`, () => {
    process.env.TZ = zone;
    const task = { dueDate: "2027-01-06", status: "open" };
    const groupsAt = (ms) => groupTasks([task], calendarDateOf(new Date(ms)));
    const midnight = Date.parse(time) + minutesToMidnight * MINUTE;

    assert.deepEqual(groupsAt(Date.parse(time)).today, [task]);
    assert.deepEqual(groupsAt(midnight - 1).today, [task]);
    assert.deepEqual(groupsAt(midnight).overdue, [task]);
  });
}

test("a due date is the same day in every time zone, also when the clocks change", () => {
  for (const zone of ["Pacific/Kiritimati", "Pacific/Niue", "America/Havana"]) {
    process.env.TZ = zone;
    assert.equal(calendarDateOf(noonOn("2027-03-14")), "2027-03-14");
    assert.equal(
      createFormats("en-IE").date(noonOn("2027-03-14")),
      "14 Mar 2027",
    );
  }
});

test("a done task is never overdue, and tomorrow is later", () => {
  const done = { dueDate: "2026-12-31", status: "done" };
  const tomorrow = { dueDate: "2027-01-07", status: "open" };
  assert.deepEqual(groupTasks([done, tomorrow], "2027-01-06"), {
    overdue: [],
    today: [],
    later: [tomorrow],
    done: [done],
  });
});

test("a missing date, a day that does not exist and a short year are refused", () => {
  assert.deepEqual(
    [null, "2027-02-30", "0027-01-06", "2027-01-06"].map(
      (dueDate) => taskProblems({ dueDate })?.dueDate,
    ),
    [
      "Required",
      "Must be a date",
      "Enter the year with four digits",
      undefined,
    ],
  );
});
