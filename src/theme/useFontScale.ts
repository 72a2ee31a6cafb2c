import {useWindowDimensions} from 'react-native';
import {maxFontScales} from './typography';

/** The scale at which text in scrolling content is drawn. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, maxFontScales.content);
}
