import {loadAsync} from 'expo-font';
import {getFontEmbedCSS} from 'html-to-image';
import {fonts} from '@/theme';

const FONT_FILES = {
  [fonts.regular]: require('../src/assets/fonts/Nunito-Regular.ttf'),
  [fonts.bold]: require('../src/assets/fonts/Nunito-Bold.ttf'),
  [fonts.extraBold]: require('../src/assets/fonts/Nunito-ExtraBold.ttf'),
  [fonts.black]: require('../src/assets/fonts/Nunito-Black.ttf'),
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};

/** Loads the fonts that are native resources on a phone. Returns the text fonts as inline CSS, so that a capture needs no network. */
export async function loadFonts() {
  await loadAsync(FONT_FILES);
  // getFontEmbedCSS embeds only the families that the given element uses.
  const sample = document.createElement('span');
  sample.style.fontFamily = Object.values(fonts).join(',');
  return getFontEmbedCSS(sample);
}
