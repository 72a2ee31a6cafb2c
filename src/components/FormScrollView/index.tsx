import {type PropsWithChildren, useEffect, useRef} from 'react';
import {ScrollView, type StyleProp, View, type ViewStyle} from 'react-native';
import {spacing} from '@/theme';
import {useActiveField} from '../ActiveField';

interface FormScrollViewProps extends PropsWithChildren {
  keyboardHeight: number;
  contentStyle: StyleProp<ViewStyle>;
}

/** Keeps the active field above the keyboard. Edge-to-edge Android does not resize the window for it. */
export function FormScrollView({
  keyboardHeight,
  contentStyle,
  children,
}: FormScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const activeField = useActiveField();
  const paddingBottom = activeField ? keyboardHeight : 0;

  useEffect(() => {
    if (paddingBottom > 0 && contentRef.current) {
      activeField?.viewRef.current?.measureLayout(
        contentRef.current,
        (_left, top) => scrollViewRef.current?.scrollTo({y: top - spacing.md}),
      );
    }
  }, [activeField, paddingBottom]);

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={{paddingBottom}}
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
