/** Runs in the page: every word that sticks out of a box around it, or is short and yet split. */
export function lostText() {
  function fault(word: Range, parent: HTMLElement) {
    const ink = word.getBoundingClientRect();
    const isTitle = parent.matches('[role=banner] h1, header h1');
    const isWhole = isTitle || /^(\p{L}{1,7}|[+-]?\$[\d,.]+)$/u.test(word.toString());
    if (isWhole && word.getClientRects().length > 1) return 'split';
    // Letters may be taller than their line.
    const slack = parseFloat(getComputedStyle(parent).fontSize) / 2;

    let isScrolled = false;
    for (let box: HTMLElement | null = parent; box; box = box.parentElement) {
      const { display, overflowY } = getComputedStyle(box);
      if (display === 'inline' || display === 'contents') continue;
      const edge = box.getBoundingClientRect();
      if (ink.left < edge.left - 2 || ink.right > edge.right + 2) return 'too wide';
      isScrolled ||= overflowY === 'auto' || box === document.body;
      const isOver = ink.top < edge.top - slack || ink.bottom > edge.bottom + slack;
      if (isOver && !isScrolled) return 'too tall';
      // What floats is held by the window, and not by the elements around it.
      if (getComputedStyle(box).position === 'fixed') break;
    }
    return null;
  }

  const faults: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const parent = node.parentElement as HTMLElement;
    // A text area scrolls by itself.
    // Tables, charts, maps and a PDF's pages have two dimensions, so WCAG lets them scroll both ways.
    const isExempt = parent.closest(
      'textarea, table, svg, .maplibregl-map, .textLayer, [role=document]',
    );
    const isOnlySpoken = parent.closest('.mantine-VisuallyHidden-root, .skip-link');
    if (isExempt || isOnlySpoken || !parent.checkVisibility()) continue;
    for (const { 0: letters, index } of node.data.matchAll(/\S+/g)) {
      const word = new Range();
      word.setStart(node, index);
      word.setEnd(node, index + letters.length);
      const found = fault(word, parent);
      if (found) faults.push(`${found}: "${letters}" in ${node.data}`);
    }
  }
  if (document.documentElement.scrollWidth > innerWidth) faults.push('The page scrolls sideways');
  return faults;
}
