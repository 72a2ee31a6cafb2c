import {useEffect, useRef} from 'react';
import {useAppSelector} from '@/data/redux/hooks';
import {selectCommittedShot} from '@/data/redux/session';
import {selectUnits} from '@/data/redux/settings';
import {describeFinish} from '@/features/shot';
import {translate} from '@/i18n';
import {announceText} from '@/utils/accessibility';
import {formatDistance} from '@/utils/format';

/** Speaks the result of each committed change, since the result card is far from the controls in reading order. */
export function ResultAnnouncer() {
  const {label, carryM, lateralM} = useAppSelector(selectCommittedShot).result;
  const units = useAppSelector(selectUnits);
  const text = translate('simulator.announcement', {
    label,
    carry: formatDistance(carryM, units),
    finish: describeFinish(lateralM, units),
  });
  const previousTextRef = useRef(text);

  useEffect(() => {
    if (text !== previousTextRef.current) {
      previousTextRef.current = text;
      announceText(text);
    }
  }, [text]);

  return null;
}
