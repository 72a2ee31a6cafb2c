import './preview.css';
import {registerRootComponent} from 'expo';
import {useFonts} from 'expo-font';
import {getCountry, usesMetricSystem} from 'react-native-localize';
import App from '../App';
import {DeviceFrame} from './DeviceFrame';
import {keyboard} from './keyboard';
import {storage} from './storage';

const FONTS = {
  'Nunito-Regular': require('../src/assets/fonts/Nunito-Regular.ttf'),
  'Nunito-Bold': require('../src/assets/fonts/Nunito-Bold.ttf'),
  'Nunito-ExtraBold': require('../src/assets/fonts/Nunito-ExtraBold.ttf'),
  'Nunito-Black': require('../src/assets/fonts/Nunito-Black.ttf'),
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};

const previewServices = {
  haptics: {playTick() {}},
  keyboard,
  locale: {getCountry, usesMetricSystem},
  storage,
};

function PreviewApp() {
  const [areFontsLoaded] = useFonts(FONTS);
  return (
    <DeviceFrame>
      {areFontsLoaded && <App services={previewServices} />}
    </DeviceFrame>
  );
}

// An empty icon stops the browser's request for /favicon.ico.
document.head.insertAdjacentHTML(
  'beforeend',
  '<link rel="icon" href="data:,">',
);

registerRootComponent(PreviewApp);
