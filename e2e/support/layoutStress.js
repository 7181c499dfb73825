// Changes the open page to show how its layout copes with long names and with the phone's largest text.
const LONG_NAME_SUFFIX = '-Featherstonehaugh Papadopoulos Wickramasinghe-Long';
const LARGE_FONT_SCALE = 2;

/** Makes each of `names` about 60 characters long while `action` runs. */
export async function withLongNames(page, names, action) {
  await page.evaluate(
    ([source, suffix]) => {
      globalThis.originalTextByNode = new Map();
      const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
      while (walker.nextNode()) {
        const node = walker.currentNode;
        globalThis.originalTextByNode.set(node, node.data);
        node.data = node.data.replace(new RegExp(source, 'g'), `$&${suffix}`);
      }
    },
    [names.join('|'), LONG_NAME_SUFFIX],
  );
  await action();
  await page.evaluate(() => globalThis.originalTextByNode.forEach((text, node) => (node.data = text)));
}

/** Reports a font scale of 200% to the app, and scales each text as React Native does on a phone. */
export function enlargeText(page) {
  return page.evaluate((fontScale) => {
    const scaledElements = new WeakSet();

    // react-native-web drops the two scaling props, so they are read from the components around the element.
    function getScale(element) {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      const props = {};
      do {
        Object.assign(props, fiber.memoizedProps);
        fiber = fiber.return;
      } while (typeof fiber.type !== 'string');
      return props.allowFontScaling === false
        ? 1
        : Math.min(props.maxFontSizeMultiplier ?? fontScale, fontScale);
    }

    function scaleNewElements() {
      const elements = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')];
      // Children come first, so that one that inherits its size is not scaled twice.
      for (const element of elements.reverse().filter((candidate) => !scaledElements.has(candidate))) {
        scaledElements.add(element);
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `${parseFloat(fontSize) * getScale(element)}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * getScale(element)}px`;
      }
    }

    new MutationObserver(scaleNewElements).observe(document.body, { subtree: true, childList: true });
    scaleNewElements();
    globalThis.previewFontScale = fontScale;
    visualViewport.dispatchEvent(new Event('resize'));
  }, LARGE_FONT_SCALE);
}

/** react-native-web hard-codes a font scale of 1. This lets `enlargeText` change it. */
export function allowFontScaleChanges(context) {
  return context.route(/_expo\/.*\.js$/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(
      'fontScale:1',
      'fontScale:globalThis.previewFontScale??1',
    );
    await route.fulfill({ response, body });
  });
}
