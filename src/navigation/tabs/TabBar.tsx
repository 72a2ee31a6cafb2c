import {Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '@/components/IconButton';
import {translate} from '@/i18n';
import type {TabParamList} from '../routes';
import {styles} from './styles';

// React Native maps the tab role to no VoiceOver trait.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TABS = [
  {name: 'Simulator', icon: 'golf-tee', titleKey: 'simulator.title'},
  {name: 'History', icon: 'history', titleKey: 'history.title'},
] as const;

interface TabBarProps {
  selectedName: string | undefined;
  onSelect: (name: keyof TabParamList) => void;
}

export function TabBar({selectedName, onSelect}: TabBarProps) {
  const insets = useSafeAreaInsets();

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {TABS.map(({name, icon, titleKey}) => {
        const isSelected = name === selectedName;
        return (
          <IconButton
            key={name}
            role={TAB_ROLE}
            aria-selected={isSelected}
            icon={icon}
            iconColor={isSelected ? 'tracer' : 'textMuted'}
            label={translate(titleKey)}
            labelColor={isSelected ? 'text' : 'textMuted'}
            onPress={() => onSelect(name)}
            style={styles.tab}
          />
        );
      })}
    </View>
  );
}
