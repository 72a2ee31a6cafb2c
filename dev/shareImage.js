import {toPng} from 'html-to-image';
import {SHARE_IMAGE_SCALE} from '@/constants/shareCard';
import {options} from './options';

function showShareSheet(dataUri) {
  const sheet = document.createElement('div');
  sheet.className = 'share-sheet';
  sheet.innerHTML = `
    <img alt="Shared image" src="${dataUri}">
    <nav>
      <button>Cancel</button>
      <a download="fadeline-shot.png" href="${dataUri}">Download</a>
    </nav>`;
  document.body.append(sheet);

  return new Promise(resolve => {
    sheet.querySelector('button').onclick = () => resolve('cancelled');
    sheet.querySelector('a').onclick = () => resolve('shared');
  }).finally(() => sheet.remove());
}

/** Shows the captured PNG in place of the system share sheet. ?failShare rejects and ?hangShare never settles. */
export const createShareImage = fontCss => ({
  async share(card) {
    if (options.has('failShare')) {
      throw new Error('Simulated capture failure');
    }
    if (options.has('hangShare')) {
      return new Promise(() => {});
    }
    const dataUri = await toPng(card.current, {
      pixelRatio: SHARE_IMAGE_SCALE,
      fontEmbedCSS: fontCss,
    });
    return showShareSheet(dataUri);
  },
});
