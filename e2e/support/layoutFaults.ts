/** Runs in the page, so it uses nothing from outside itself. Returns a line for each fault. */
export function layoutFaults({ targetPx, mayTruncate }) {
  const CONTROLS =
    'button, a[href], input:not([type=file]), textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]';
  const OVERLAYS = '[data-testid=sheet], [data-testid=toast]';
  const front = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const faults = [];
  const nameOf = (node) => (node.ariaLabel ?? node.textContent).trim().slice(0, 60);
  const ancestorsOf = (node) =>
    node && node !== document.body ? [node, ...ancestorsOf(node.parentElement)] : [];
  const isShown = (node) =>
    node.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !node.closest('[aria-hidden=true], .maplibregl-map');
  const scrolls = (node, axis) => /auto|scroll/.test(getComputedStyle(node)[`overflow${axis}`]);

  const toastFramedBy = (node) =>
    !node?.querySelector('[data-testid=map], [role=heading]') && node?.querySelector('[data-testid=toast]');

  function whileInView(node, look) {
    const scrollers = ancestorsOf(node).map((box) => [box, box.scrollLeft, box.scrollTop]);
    const { x, y, width, height } = node.getBoundingClientRect();
    for (const [box] of scrollers.slice(1)) {
      const frame = box.getBoundingClientRect();
      if (scrolls(box, 'X')) box.scrollLeft += x + width / 2 - frame.x - frame.width / 2;
      if (scrolls(box, 'Y')) box.scrollTop += y + height / 2 - frame.y - frame.height / 2;
    }
    look(node.getBoundingClientRect());
    for (const [box, scrollLeft, scrollTop] of scrollers) Object.assign(box, { scrollLeft, scrollTop });
  }

  function checkControl(control) {
    const name = nameOf(control);
    if (!name) faults.push(`no name: ${control.outerHTML.slice(0, 80)}`);
    whileInView(control, ({ x, y, width, height }) => {
      const spots = [
        [0.5, 0.5],
        [0.5, 0.2],
        [0.5, 0.8],
        [0.2, 0.5],
        [0.8, 0.5],
      ];
      const hits = spots.map(([across, down]) =>
        document.elementFromPoint(x + across * width, y + down * height),
      );
      const overlay = hits.map((hit) => hit?.closest(OVERLAYS) ?? toastFramedBy(hit)).find(Boolean);
      if (overlay && !overlay.contains(control)) return;
      if (Math.min(width, height) < targetPx - 0.5)
        faults.push(`target of ${Math.round(width)} x ${Math.round(height)}: ${name}`);
      // A disabled control lets taps through to what holds it.
      const isCover = (hit) => !control.contains(hit) && !hit.contains(control);
      const cover = hits.find((hit) => hit && isCover(hit));
      if (cover) faults.push(`covered by "${nameOf(cover)}": ${name}`);
      else if (hits.includes(null)) faults.push(`off the screen: ${name}`);
    });
  }

  function checkText(node) {
    const text = node.data.trim();
    const range = document.createRange();
    for (const { 0: word, index } of node.data.matchAll(/\p{L}{2,}/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1)
        faults.push(`broken word: ${word}`);
    }
    // Word by word, because the space that ends a line hangs over its edge.
    const words = [...node.data.matchAll(/\S+/g)].map(({ 0: word, index }) => {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return range.getBoundingClientRect();
    });
    const edge = (pick, side) => pick(...words.map((word) => word[side]));
    const ink = {
      left: edge(Math.min, 'left'),
      right: edge(Math.max, 'right'),
      top: edge(Math.min, 'top'),
      bottom: edge(Math.max, 'bottom'),
    };
    // Glyph boxes are taller than tight lines.
    const slackPx = parseFloat(getComputedStyle(node.parentElement).fontSize) / 4;
    let isHeldX = true;
    let isHeldY = true;
    for (const box of [...ancestorsOf(node.parentElement), document.documentElement]) {
      const { overflowX, overflowY, display } = getComputedStyle(box);
      const isRoot = box === document.documentElement;
      const frame = isRoot ? new DOMRect(0, 0, innerWidth, innerHeight) : box.getBoundingClientRect();
      isHeldX &&= !scrolls(box, 'X');
      isHeldY &&= !scrolls(box, 'Y');
      const bounds = (overflow) =>
        isRoot || box.matches(CONTROLS) || (overflow !== 'visible' && display !== 'inline');
      const isCutX =
        isHeldX && bounds(overflowX) && (ink.left < frame.left - 1 || ink.right > frame.right + 1);
      const isCutY =
        isHeldY &&
        bounds(overflowY) &&
        (ink.top < frame.top - slackPx || ink.bottom > frame.bottom + slackPx);
      if (isCutX || isCutY) return faults.push(`clipped: ${text.slice(0, 60)}`);
    }
  }

  function checkPlaceholder(field) {
    const pen = document.createElement('canvas').getContext('2d');
    pen.font = getComputedStyle(field).font;
    if (pen.measureText(field.placeholder).width > field.clientWidth)
      faults.push(`clipped: ${field.placeholder}`);
  }

  [...front.querySelectorAll(CONTROLS)].filter(isShown).forEach(checkControl);
  [...front.querySelectorAll('input:placeholder-shown')].filter(isShown).forEach(checkPlaceholder);
  const texts = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
  for (let node = texts.nextNode(); node; node = texts.nextNode())
    if (node.data.trim() && isShown(node.parentElement) && !mayTruncate?.test(node.data)) checkText(node);
  return [...new Set(faults)];
}
