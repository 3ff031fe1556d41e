// Finds what a person could not see whole or tap, on a phone with safe areas.

/** Gives `hold({width, height, insets})`, which makes the page that phone. */
export const phoneHolder = async page => {
  const session = await page.context().newCDPSession(page);
  // The app reads the insets at a resize, from a padding that would be in transition.
  await page.addStyleTag({content: 'body > div {transition: none !important}'});
  return async ({insets, ...size}) => {
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await page.setViewportSize(size);
    await page.evaluate(() => dispatchEvent(new Event('resize')));
  };
};

const findFaults = ({top = 0, bottom = 0, left = 0, right = 0}) => {
  const SLACK = 1;
  const safe = {
    top,
    left,
    bottom: innerHeight - bottom,
    right: innerWidth - right,
  };
  const boxOf = element => element.getBoundingClientRect();
  const holds = (outer, inner) =>
    inner.top >= outer.top - SLACK &&
    inner.left >= outer.left - SLACK &&
    inner.bottom <= outer.bottom + SLACK &&
    inner.right <= outer.right + SLACK;
  const meet = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK;
  const isClipped = (box, parent) =>
    parent !== null &&
    ((getComputedStyle(parent).overflow !== 'visible' &&
      !holds(boxOf(parent), box)) ||
      isClipped(box, parent.parentElement));
  const shown = selector =>
    [...document.querySelectorAll(selector)].filter(
      element =>
        element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );

  // A row of presets is as long as the camera's list.
  const scrollsSideways = element =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      scrollsSideways(element.parentElement));

  const controls = shown('[role=button], [role=switch]').filter(
    control => !scrollsSideways(control),
  );
  const pictures = shown('[data-testid^=tile-]:has(canvas)');
  return [...controls, ...shown('[role=alert], [role=slider]')].flatMap(
    element => {
      const box = boxOf(element);
      const isControl = controls.includes(element);
      const meets = other => other !== element && meet(box, boxOf(other));
      const faults = {
        'outside the safe area': !holds(safe, box),
        'cut off': isClipped(box, element.parentElement),
        'too small': isControl && Math.min(box.width, box.height) < 44 - SLACK,
        'too narrow for its words':
          isControl && element.scrollWidth > box.width + SLACK,
        'on another control': isControl && controls.some(meets),
        'on a picture': isControl && pictures.some(meets),
      };
      return Object.keys(faults)
        .filter(fault => faults[fault])
        .map(fault => `${element.ariaLabel ?? element.textContent}: ${fault}`);
    },
  );
};

/** A line for each fault. */
export const outOfSight = (page, {insets}) => page.evaluate(findFaults, insets);
