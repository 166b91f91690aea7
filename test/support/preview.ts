/** Opens the preview with the named scenarios of dev/scenarios and waits for the first screen. */
export async function openPreview(page, ...scenarioNames) {
  // Without Metro's sockets, a file saved during the run cannot reload the page.
  await page.routeWebSocket(/./, () => {});
  await page.goto(`/?scenario=${scenarioNames.join(',')}`);
  await page.locator('[role=tab]').first().waitFor({ timeout: 120_000 });
}

export function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true });
}

export async function tapButton(page, name) {
  await getControl(page, 'button', name).tap();
}

export async function tapTab(page, name) {
  await getControl(page, 'tab', name).tap();
}

/** Touches `start`, waits `holdMs`, moves to `end` and lifts without momentum. */
export async function dragTouch(page, start, end, holdMs = 0) {
  const stepCount = 10;
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', [start]);
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= stepCount; step++) {
    const x = start.x + ((end.x - start.x) * step) / stepCount;
    const y = start.y + ((end.y - start.y) * step) / stepCount;
    await dispatchTouch('touchMove', [{ x, y }]);
  }
  await page.waitForTimeout(400);
  await dispatchTouch('touchMove', [{ x: end.x + 0.5, y: end.y + 0.5 }]);
  await dispatchTouch('touchEnd', []);
  await session.detach();
}
