import {Dimensions} from 'react-native';
import {maxFontScales} from '@/theme';
import {options} from './options';

/**
 * With ?largeText, approximates the largest supported system text size. Chromium applies
 * text-size-adjust only in mobile emulation; the selectors repeat the app's MaxFontScaleContext limits.
 */
export function applyFontScale() {
  if (!options.has('largeText')) {
    return;
  }
  const setFontScale = () =>
    Object.assign(Dimensions.get('window'), {fontScale: maxFontScales.content});
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);

  document.head.insertAdjacentHTML(
    'beforeend',
    `<style>
      body { text-size-adjust: ${maxFontScales.content * 100}% }
      [role=toolbar], [role=tablist], [data-testid=chart-panel], [data-testid$=stepper] div[dir] { text-size-adjust: ${maxFontScales.pinned * 100}% }
      [role=img], [data-testid=share-card], body div[dir][style*=MaterialDesignIcons] { text-size-adjust: 100% }
    </style>`,
  );
}
