import {Dimensions} from 'react-native';
import {getMaxFontScale} from '../../src/shared/theme/typography';
import type {ScenarioStore} from '../scenario/scenario';

const TEXT_SELECTOR = '[dir="auto"], input, textarea';

/**
 * Applies the `textScale` option as a phone applies its font scale, which a browser
 * lacks. Call it before the app renders, so that its `Dimensions` listener runs first.
 */
export function simulateTextScale({
  getScenario,
  subscribe,
}: ScenarioStore): void {
  const scaledElements = new Set<HTMLElement>();
  let appliedScale = 1;

  function scaleNewElements(): void {
    const measurements = [
      ...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR),
    ]
      .filter(element => !scaledElements.has(element))
      .map(element => {
        const {fontSize, lineHeight} = getComputedStyle(element);
        return {
          element,
          fontSize: parseFloat(fontSize),
          lineHeight: parseFloat(lineHeight),
        };
      });
    for (const {element, fontSize, lineHeight} of measurements) {
      const scale = Math.min(appliedScale, getMaxFontScale(fontSize));
      element.style.setProperty('--scaled-font-size', `${fontSize * scale}px`);
      element.style.setProperty(
        '--scaled-line-height',
        lineHeight ? `${lineHeight * scale}px` : 'normal',
      );
      element.toggleAttribute('data-scaled', true);
      scaledElements.add(element);
    }
  }

  const observer = new MutationObserver(scaleNewElements);

  // react-native-web creates new metrics, with a `fontScale` of 1, on each resize.
  Dimensions.addEventListener('change', metrics => {
    metrics.window.fontScale = appliedScale;
  });

  function applyScenario(): void {
    const scale = Number(getScenario().textScale);
    if (scale === appliedScale) {
      return;
    }
    appliedScale = scale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
    observer.disconnect();
    scaledElements.forEach(element => element.removeAttribute('data-scaled'));
    scaledElements.clear();
    if (scale !== 1) {
      scaleNewElements();
      observer.observe(document.body, {childList: true, subtree: true});
    }
  }

  // The first `get` also creates new metrics, without a `change` event.
  Dimensions.get('window');
  applyScenario();
  subscribe(applyScenario);
}
