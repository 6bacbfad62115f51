/**
 * Runs in the page. A browser has no system text size, so this applies `scale` to each text node as
 * a phone would, honouring the `allowFontScaling` and `maxFontSizeMultiplier` of its component.
 */
function scaleText(scale) {
  function getAllowedScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    // The props are on the components between this element and the one that contains it.
    for (
      let fiber = element[fiberKey].return;
      typeof fiber.type !== 'string';
      fiber = fiber.return
    ) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false || maxFontSizeMultiplier) {
        return Math.min(maxFontSizeMultiplier ?? 1, scale);
      }
    }
    return scale;
  }

  for (const element of document.querySelectorAll('#root [dir="auto"]')) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const allowedScale = getAllowedScale(element);
    element.style.fontSize = `${parseFloat(fontSize) * allowedScale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * allowedScale}px`;
  }
}

module.exports = { scaleText };
