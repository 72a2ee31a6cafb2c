import pTimeout from 'p-timeout';
import {type RefObject, useState} from 'react';
import type {View} from 'react-native';
import {useServices} from '@/context/ServicesContext';
import {useShowToast} from '@/context/ToastContext';
import {translate} from '@/i18n';

/** On iOS, the share promise never settles if the file cannot be written. */
const BUSY_TIMEOUT_MS = 15_000;

/** While isSharing, the scene mounts the card; the card calls onCardReady once it can be captured. */
export function useShareFlow() {
  const {shareImage} = useServices();
  const showToast = useShowToast();
  const [isSharing, setIsSharing] = useState(false);

  function reportFailure() {
    showToast({kind: 'error', message: translate('share.failed')});
    setIsSharing(false);
  }

  return {
    isSharing,
    onShare: () => setIsSharing(true),
    onCardError: reportFailure,
    onCardReady: async (cardRef: RefObject<View | null>) => {
      await pTimeout(shareImage.share(cardRef).catch(reportFailure), {
        milliseconds: BUSY_TIMEOUT_MS,
        message: false,
      });
      setIsSharing(false);
    },
  };
}
