import {FlatList} from 'react-native';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {getHistoryFullMessage} from '@/features/history';
import {translate} from '@/i18n';
import {ShotRow} from '../shot-row';
import type {ShotActions} from '../types';
import {styles} from './styles';
import {useShotListViewModel} from './useShotListViewModel';

const FULL_NOTICE = (
  <Notice message={getHistoryFullMessage()} style={styles.notice} />
);

const SWIPE_HINT = (
  <Text variant="caption" color="textMuted" style={styles.hint}>
    {translate('history.swipeHint')}
  </Text>
);

export function ShotList(actions: ShotActions) {
  const {shots, listRef, isFull, units, todayMs, onSwipeStart} =
    useShotListViewModel();

  return (
    <FlatList
      ref={listRef}
      testID="shot-list"
      data={shots}
      renderItem={({item}) => (
        <ShotRow
          {...actions}
          shot={item}
          units={units}
          todayMs={todayMs}
          onSwipeStart={onSwipeStart}
        />
      )}
      ListHeaderComponent={isFull ? FULL_NOTICE : null}
      ListFooterComponent={SWIPE_HINT}
      windowSize={7}
      indicatorStyle="white"
      contentContainerStyle={styles.content}
    />
  );
}
