import type { Locator } from '@playwright/test';

const STEP_COUNT = 12;

/** Drags a real touch from the centre of `target`. Returns a function that lifts the finger. */
export async function startTouchDrag(target: Locator, deltaX: number, deltaY: number) {
  await target.click({ trial: true });
  const box = await target.evaluate((element) => element.getBoundingClientRect().toJSON());
  const session = await target.page().context().newCDPSession(target.page());
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const x = box.x + box.width / 2 + (deltaX * step) / STEP_COUNT;
    const y = box.y + box.height / 2 + (deltaY * step) / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y }],
    });
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function dragTouch(target: Locator, deltaX: number, deltaY: number) {
  const endTouch = await startTouchDrag(target, deltaX, deltaY);
  await endTouch();
}
