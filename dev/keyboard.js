import {options} from './options';

const KEYBOARD_HEIGHT = 300;

/** With ?keyboard, a panel covers the bottom of the screen while a field has focus (see preview.css). */
export const keyboard = {
  subscribeToHeight(listener) {
    const controller = new AbortController();
    const {signal} = controller;
    if (options.has('keyboard')) {
      document.body.style.setProperty(
        '--keyboard-height',
        `${KEYBOARD_HEIGHT}px`,
      );
      document.addEventListener(
        'focusin',
        ({target}) =>
          listener(target.matches('input:not([role])') ? KEYBOARD_HEIGHT : 0),
        {signal},
      );
      document.addEventListener('focusout', () => listener(0), {signal});
    }
    return () => controller.abort();
  },
};
