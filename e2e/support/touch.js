const STEPS = 12;

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A real finger: down, `holdMs` at rest, a move, `midway()` while still down, and up. */
export async function dragFinger(page, from, to, { holdMs = 0, midway } = {}) {
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    devTools.send("Input.dispatchTouchEvent", { type, touchPoints });

  await touch("touchStart", from);
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= STEPS; step += 1) {
    const along = (axis) =>
      from[axis] + ((to[axis] - from[axis]) * step) / STEPS;
    await touch("touchMove", { x: along("x"), y: along("y") });
    await page.waitForTimeout(16);
  }
  await midway?.();
  await touch("touchEnd");
  await devTools.detach();
}
