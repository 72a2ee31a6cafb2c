import {type PropsWithChildren, useEffect, useRef} from 'react';
import {ScrollView, type StyleProp, View, type ViewStyle} from 'react-native';
import {spacing} from '@/theme';
import {useLatestRef} from '@/utils/useLatestRef';
import {useActiveField} from '../ActiveField';

interface FormScrollViewProps extends PropsWithChildren {
  keyboardHeight: number;
  /** A change of this value scrolls to the top. */
  scrollResetKey?: number;
  contentStyle: StyleProp<ViewStyle>;
}

/** Keeps the active field above the keyboard. Edge-to-edge Android does not resize the window for it. */
export function FormScrollView({
  keyboardHeight,
  scrollResetKey,
  contentStyle,
  children,
}: FormScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const activeField = useActiveField();
  const activeFieldRef = useLatestRef(activeField);
  const isKeyboardOpen = activeField !== null && keyboardHeight > 0;

  function scrollToActiveField() {
    if (isKeyboardOpen && contentRef.current) {
      activeField.viewRef.current?.measureLayout(
        contentRef.current,
        (_left, top) => scrollViewRef.current?.scrollTo({y: top - spacing.md}),
      );
    }
  }

  useEffect(scrollToActiveField, [activeField, isKeyboardOpen]);

  useEffect(() => {
    if (isKeyboardOpen) {
      const initialOffset = scrollOffsetRef.current;
      const handleKeyboardClose = () => {
        // Android's Back hides the keyboard without blurring the field.
        activeFieldRef.current?.finishEditing();
        scrollViewRef.current?.scrollTo({y: initialOffset});
      };
      return handleKeyboardClose;
    }
  }, [activeFieldRef, isKeyboardOpen]);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({y: 0, animated: false});
  }, [scrollResetKey]);

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={isKeyboardOpen && {paddingBottom: keyboardHeight}}
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled"
      // A rotation moves the field within the content.
      onContentSizeChange={scrollToActiveField}
      scrollEventThrottle={50}
      onScroll={({nativeEvent}) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}>
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
