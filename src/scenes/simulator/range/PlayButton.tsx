import {memo} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/Icon';
import {Touchable} from '@/components/Touchable';
import {translate} from '@/i18n';
import {styles} from './styles';

interface PlayButtonProps {
  isPlaying: boolean;
  onPress: () => void;
}

export const PlayButton = memo(function PlayButtonView({
  isPlaying,
  onPress,
}: PlayButtonProps) {
  return (
    <Touchable
      aria-label={translate(isPlaying ? 'range.stop' : 'range.play')}
      onPress={onPress}
      style={styles.playButton}>
      <View style={styles.playIcon}>
        <Icon name={isPlaying ? 'stop' : 'play'} />
      </View>
    </Touchable>
  );
});
