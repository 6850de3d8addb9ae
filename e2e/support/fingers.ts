/** Real touch events, sent through the browser's own input pipeline. */
export async function fingersOn(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, points, timestamp?) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      timestamp,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });

  const fingers = {
    down: (...points) => send('touchStart', points),
    move: (...points) => send('touchMove', points),
    up: () => send('touchEnd', []),

    /** Moves each finger in a straight line, a step a frame, and leaves it down. */
    async glide(from, to, steps = 12) {
      for (let step = 1; step <= steps; step++) {
        const along = (a, b) => a + ((b - a) * step) / steps;
        await fingers.move(...from.map(({ x, y }, i) => ({ x: along(x, to[i].x), y: along(y, to[i].y) })));
      }
    },

    /** A fast swipe to the right. Its events carry their own times, so a busy machine cannot slow it. */
    async fling({ x, y }, distance) {
      const start = Date.now() / 1000;
      await send('touchStart', [{ x, y }], start);
      for (let step = 1; step <= 8; step++)
        await send('touchMove', [{ x: x + (distance * step) / 8, y }], start + step / 100);
      await send('touchEnd', [], start + 0.09);
    },

    /** Rests before lifting, so that nothing is flung. */
    async drag(from, to, steps?) {
      await fingers.down(...from);
      await fingers.glide(from, to, steps);
      await page.waitForTimeout(150);
      await fingers.move(...to.map(({ x, y }) => ({ x: x + 0.5, y })));
      await fingers.up();
    },
  };
  return fingers;
}
