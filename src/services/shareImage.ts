import {PixelRatio, Platform} from 'react-native';
import Share from 'react-native-share';
import {captureRef} from 'react-native-view-shot';
import {SHARE_CARD_SIZE, SHARE_IMAGE_SCALE} from '@/constants/shareCard';
import type {ShareImage} from './types';

// Android appends the extension itself. A constant name limits the temporary files to one.
const FILE_NAME = Platform.OS === 'ios' ? 'fadeline-shot.png' : 'fadeline-shot';

/** It would prompt for the photo-library permission. */
const SAVE_TO_PHOTOS_ACTIVITY = 'com.apple.UIKit.activity.SaveToCameraRoll';

export const shareImage: ShareImage = {
  async share(card) {
    // captureRef takes its size in points on iOS and in pixels on Android.
    const sizeFactor =
      Platform.OS === 'ios'
        ? SHARE_IMAGE_SCALE / PixelRatio.get()
        : SHARE_IMAGE_SCALE;
    const dataUri = await captureRef(card, {
      format: 'png',
      result: 'data-uri',
      width: SHARE_CARD_SIZE.width * sizeFactor,
      height: SHARE_CARD_SIZE.height * sizeFactor,
    });

    const {dismissedAction} = await Share.open({
      url: dataUri,
      type: 'image/png',
      filename: FILE_NAME,
      // The library's FileProvider does not cover Android's external cache.
      useInternalStorage: true,
      failOnCancel: false,
      excludedActivityTypes: [SAVE_TO_PHOTOS_ACTIVITY],
    });
    return dismissedAction ? 'cancelled' : 'shared';
  },
};
