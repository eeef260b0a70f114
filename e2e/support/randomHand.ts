const CONTROLS = '[role=button],[role=tab],[role=radio],[role=switch],[role=checkbox],[role=slider],input';
const TEXTS = ['Schaan', 'Triesen', 'Landstrasse', '47.12, 9.53', 'https://example.org/route', '<b>"&', ' '];

/** The controls that a finger can reach just now, each with the point that hits it. */
const reachableControls = (page) =>
  page.evaluate((selector) => {
    return [...document.querySelectorAll(selector)].flatMap((control) => {
      const { left, top, width, height } = control.getBoundingClientRect();
      const [x, y] = [left + width / 2, top + height / 2];
      const hit = document.elementFromPoint(x, y);
      const isInert = control.ariaDisabled === 'true' || hit?.closest('a[target],[role=link]');
      if (!control.contains(hit) || isInert) return [];
      const label = control.ariaLabel ?? control.textContent;
      return [{ label, x, y, isField: control.matches('input:not([type=checkbox])') }];
    });
  }, CONTROLS);

/** Taps, types, holds and drags at random. It prefers what it has touched least, to get deep into the app. */
export function randomHand(page, random, { spares }) {
  const uses = new Map();
  const pick = (items) => items[Math.floor(random() * items.length)];
  const kindOf = ({ label }) => label.replace(/[\d,].*/s, '').slice(0, 16);
  const anyPoint = () => [20 + random() * 350, 120 + random() * 560];

  const isBareMap = (point) =>
    page.evaluate(([x, y]) => document.elementFromPoint(x, y)?.tagName === 'CANVAS', point);

  return {
    pick,
    async tap() {
      const controls = (await reachableControls(page)).filter(({ label }) => !spares.test(label));
      const weighed = controls.map((control) => ({
        control,
        rank: random() * (1 + (uses.get(kindOf(control)) ?? 0)) ** 2,
      }));
      const { control } = weighed.sort((a, b) => a.rank - b.rank)[0] ?? {};
      if (!control) return 'nothing to tap';
      uses.set(kindOf(control), (uses.get(kindOf(control)) ?? 0) + 1);
      await page.mouse.click(control.x, control.y);
      if (!control.isField) return control.label;
      const text = pick(TEXTS);
      await page.keyboard.press('ControlOrMeta+a');
      await page.keyboard.insertText(text);
      await page.waitForTimeout(600);
      return `${control.label}: ${text}`;
    },
    async scroll() {
      await page.mouse.move(...anyPoint());
      await page.mouse.wheel(0, 600 * (random() - 0.3));
    },
    async touchMap() {
      const point = anyPoint();
      if (!(await isBareMap(point))) return 'no map there';
      await page.mouse.move(...point);
      await page.mouse.down();
      if (random() < 0.5) await page.waitForTimeout(700);
      else await page.mouse.move(...anyPoint(), { steps: 3 });
      await page.mouse.up();
    },
  };
}
