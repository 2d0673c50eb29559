/**
 * Runs in the page: sizes each text as a phone does, from the props of its `Text` or `TextInput`.
 * react-native-web ignores `allowFontScaling`, `maxFontSizeMultiplier` and `adjustsFontSizeToFit`.
 */
function scaleTexts(fontScale) {
  const TEXT_SELECTOR = '[dir="auto"]';
  const DEFAULT_MINIMUM_FONT_SCALE = 0.5;
  const SHRINK_FACTOR = 0.97;

  function findTextProps(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    let fiber = element[fiberKey];
    while (fiber && !/^Text(Input)?$/.test(fiber.type?.displayName)) fiber = fiber.return;
    return fiber?.memoizedProps;
  }

  // `scrollWidth` is rounded, and an overflow of a fraction of a pixel already draws an ellipsis.
  function isOverflowing(element) {
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getBoundingClientRect().width > element.getBoundingClientRect().width;
  }

  function scaleText(element) {
    const props = findTextProps(element);
    if (!props || props.allowFontScaling === false) return;
    element.removeAttribute('data-scaled');
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
    const setScale = (name, length, factor) =>
      element.style.setProperty(name, `calc(${length} * ${factor})`);
    setScale('--font-size', fontSize, scale);
    setScale('--line-height', lineHeight, scale);
    element.setAttribute('data-scaled', '');
    if (!props.adjustsFontSizeToFit) return;

    const minScale = scale * (props.minimumFontScale ?? DEFAULT_MINIMUM_FONT_SCALE);
    for (let fitScale = scale; fitScale >= minScale; fitScale *= SHRINK_FACTOR) {
      setScale('--font-size', fontSize, fitScale);
      if (!isOverflowing(element)) break;
    }
  }

  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`[data-scaled] {
    font-size: var(--font-size) !important;
    line-height: var(--line-height) !important;
  }`);
  document.adoptedStyleSheets.push(styleSheet);

  function listChangedTexts({ target, addedNodes }) {
    const addedTexts = [...addedNodes]
      .filter((node) => node instanceof Element)
      .flatMap((element) => [element, ...element.querySelectorAll(TEXT_SELECTOR)]);
    return [target instanceof Text ? target.parentElement : target, ...addedTexts];
  }

  new MutationObserver((records) => {
    for (const element of new Set(records.flatMap(listChangedTexts))) {
      if (element?.matches?.(TEXT_SELECTOR)) scaleText(element);
    }
  }).observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['class'],
  });
}

/** Emulates the system font size `fontScale`, which a browser lacks. Call it before `openApp`. */
export async function emulateFontScale(page, fontScale) {
  await page.addInitScript(scaleTexts, fontScale);
  // `useWindowDimensions` of react-native-web returns a constant `fontScale` of 1.
  await page.route('**/index-*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
}
