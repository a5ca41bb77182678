import type { Locator } from '@playwright/test';

const START_POSITION = { x: 340, y: 200 };
const DISTANCE = 300;
const STEP_COUNT = 15;

/** The events carry timestamps, so that the swipe's velocity does not depend on the machine's speed. */
export async function swipeLeft(photo: Locator, { durationMs = 200, pauseMs = 0 } = {}) {
  // Waits for a stable layout. The photo itself takes no pointer events.
  await photo.locator('..').hover();
  const page = photo.page();
  const devTools = await page.context().newCDPSession(page);
  const startTimeMs = Date.now();

  function dispatchMouseEvent(
    type: 'mousePressed' | 'mouseMoved' | 'mouseReleased',
    progress: number,
    delayMs = 0,
  ) {
    return devTools.send('Input.dispatchMouseEvent', {
      type,
      button: 'left',
      x: START_POSITION.x - DISTANCE * progress,
      y: START_POSITION.y,
      timestamp: (startTimeMs + durationMs * progress + delayMs) / 1000,
    });
  }

  await dispatchMouseEvent('mousePressed', 0);
  for (let step = 1; step < STEP_COUNT; step++) await dispatchMouseEvent('mouseMoved', step / STEP_COUNT);
  await dispatchMouseEvent('mouseMoved', 1, pauseMs);
  await dispatchMouseEvent('mouseReleased', 1, pauseMs);
}
