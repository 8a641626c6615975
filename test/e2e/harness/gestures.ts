import type { Locator } from 'playwright-core';

const LONG_PRESS_DURATION_MS = 800;
const DRAG_STEP_COUNT = 8;

export async function pressLong(target: Locator): Promise<void> {
    await target.click({ delay: LONG_PRESS_DURATION_MS });
}

/** Drags with the mouse from the center of `target` by `distance` points. */
export async function dragBy(target: Locator, distance: { x?: number; y?: number }): Promise<void> {
    const box = await target.boundingBox();
    if (!box) throw new Error(`${target} is not visible.`);
    const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    const { x = 0, y = 0 } = distance;
    const { mouse } = target.page();
    await mouse.move(start.x, start.y);
    await mouse.down();
    await mouse.move(start.x + x, start.y + y, { steps: DRAG_STEP_COUNT });
    await mouse.up();
}
