import './preview.css';
import {registerRootComponent} from 'expo';
import {getCountry, usesMetricSystem} from 'react-native-localize';
import App from '../App';
import {DeviceFrame} from './DeviceFrame';
import {loadFonts} from './fonts';
import {applyFontScale} from './fontScale';
import {keyboard} from './keyboard';
import {createShareImage} from './shareImage';
import {storage} from './storage';

async function startPreview() {
  const fontCss = await loadFonts();
  const services = {
    haptics: {playTick() {}},
    keyboard,
    locale: {getCountry, usesMetricSystem},
    shareImage: createShareImage(fontCss),
    storage,
  };

  registerRootComponent(() => (
    <DeviceFrame>
      <App services={services} />
    </DeviceFrame>
  ));
}

// An empty icon stops the browser's request for /favicon.ico.
document.head.insertAdjacentHTML(
  'beforeend',
  '<link rel="icon" href="data:,">',
);

applyFontScale();
startPreview();
