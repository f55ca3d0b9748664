// Layout checks that run in the page. Each returns a description of every problem that it finds.

/** Finds texts and controls that extend sideways past an enclosing box, and texts too large for their space. */
export function findOverflow(root: Element): string[] {
  const TOLERANCE_PX = 1;
  const problems: string[] = [];
  for (const element of root.querySelectorAll("[dir=auto], button, input, [role=radio], [role=switch]")) {
    const { left, right, width } = element.getBoundingClientRect();
    const isAdjacentPage = element.closest("[aria-hidden=true]") && (right <= 0 || left >= innerWidth);
    const isIcon = /^\p{Private_Use}$/u.test(element.textContent) && element.ariaHidden === "true";
    if (width === 0 || isAdjacentPage || isIcon) continue;
    const label = element.ariaLabel ?? element.textContent;
    const isWrappedText = element.matches("div, h1") && getComputedStyle(element).textOverflow !== "ellipsis";
    if (element.matches("[dir=auto]") && isWrappedText && element.scrollWidth > element.clientWidth + TOLERANCE_PX)
      problems.push(`"${label}" is wider than its own box`);
    if (element.matches("div[dir]") && element.clientHeight > element.parentElement!.clientHeight + TOLERANCE_PX)
      problems.push(`"${label}" is taller than its parent`);
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const { backgroundColor, borderLeftWidth, overflowX } = getComputedStyle(ancestor);
      const hasEdge = backgroundColor !== "rgba(0, 0, 0, 0)" || borderLeftWidth !== "0px" || overflowX !== "visible";
      const bounds = ancestor.getBoundingClientRect();
      const overflowPx = Math.max(bounds.left - left, right - bounds.right);
      if (!hasEdge || overflowPx <= TOLERANCE_PX) continue;
      problems.push(`"${label}" overflows by ${Math.round(overflowPx)} px`);
      break;
    }
  }
  return problems;
}

/** Scrolls to `control` as a finger can, and checks that its top, centre and bottom can each be touched. */
export function findReachabilityProblems(control: Element): string[] {
  let scrollView = control.parentElement;
  while (scrollView && !/auto|scroll/.test(getComputedStyle(scrollView).overflowY))
    scrollView = scrollView.parentElement;
  const initialScrollTop = scrollView?.scrollTop ?? 0;
  const problems = Object.entries({ top: 0.1, center: 0.5, bottom: 0.9 }).flatMap(([partName, heightFraction]) => {
    const getPoint = () => {
      const { left, top, width, height } = control.getBoundingClientRect();
      return [left + width / 2, top + height * heightFraction] as const;
    };
    if (scrollView)
      scrollView.scrollTop += getPoint()[1] - scrollView.getBoundingClientRect().top - scrollView.clientHeight / 2;
    const isReachable = control.contains(document.elementFromPoint(...getPoint()));
    return isReachable ? [] : [`the ${partName} of "${control.ariaLabel ?? control.textContent}" cannot be touched`];
  });
  if (scrollView) scrollView.scrollTop = initialScrollTop;
  return problems;
}

/** Finds controls whose width or height is below `minSize`. A `Switch` has the size that the system gives it. */
export function findSmallTargets(root: Element, minSize: number): string[] {
  const selector = "[role=button], [role=radio], [role=tab], [role=slider], div[role=switch], input[dir], textarea";
  return [...root.querySelectorAll(selector)].flatMap((control) => {
    const { width, height } = control.getBoundingClientRect();
    const isTooSmall = width > 0 && Math.round(Math.min(width, height)) < minSize;
    return isTooSmall ? [`"${control.ariaLabel ?? control.textContent}" is ${width}×${height}`] : [];
  });
}
