import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {maxFontScales} from '@/theme';
import {Logo} from '../Logo';
import {MaxFontScaleContext} from '../Text';
import {styles} from './styles';

export function Header({children}: PropsWithChildren) {
  return (
    <View role="toolbar" style={styles.header}>
      <Logo />
      <MaxFontScaleContext value={maxFontScales.pinned}>
        {children}
      </MaxFontScaleContext>
    </View>
  );
}
