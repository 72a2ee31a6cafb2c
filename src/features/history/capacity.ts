import {MAX_SAVED_SHOT_COUNT} from '@/constants/history';
import {translate} from '@/i18n';
import {formatMagnitude} from '@/utils/format';

export function getHistoryFullMessage(): string {
  return translate('history.full', {
    limit: formatMagnitude(MAX_SAVED_SHOT_COUNT),
  });
}
