import {FlatList, View} from 'react-native';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {getHistoryFullMessage} from '@/features/history';
import {translate} from '@/i18n';
import {ShotRow} from '../shot-row';
import type {ShotActions} from '../types';
import {styles} from './styles';
import {useShotListViewModel} from './useShotListViewModel';

const FULL_NOTICE = (
  <View style={styles.notice}>
    <Icon name="alert-circle" color="tracer" />
    <Text variant="label" style={styles.noticeText}>
      {getHistoryFullMessage()}
    </Text>
  </View>
);

const SWIPE_HINT = (
  <Text variant="caption" color="textMuted" style={styles.hint}>
    {translate('history.swipeHint')}
  </Text>
);

export function ShotList(actions: ShotActions) {
  const {shots, isFull, units, todayMs, onSwipeStart} = useShotListViewModel();

  return (
    <FlatList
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
