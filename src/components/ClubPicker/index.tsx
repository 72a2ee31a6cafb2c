import {useEffect, useRef} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {CLUB_IDS} from '@/constants/clubs';
import {translate} from '@/i18n';
import type {ClubId} from '@/types/shot';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {styles} from './styles';

/** Offset of the selected chip from the left edge after a scroll; it keeps the adjacent chips visible. */
const SELECTED_CLUB_OFFSET = 120;

interface ClubPickerProps {
  clubId: ClubId;
  onChange: (clubId: ClubId) => void;
}

export function ClubPicker({clubId, onChange}: ClubPickerProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const rowRef = useRef<View>(null);
  const selectedChipRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();
  const windowWidth = useWindowDimensions().width;

  useEffect(() => {
    if (rowRef.current) {
      selectedChipRef.current?.measureLayout(rowRef.current, left =>
        scrollViewRef.current?.scrollTo({
          x: Math.max(0, left - SELECTED_CLUB_OFFSET),
          animated: !isMotionReduced,
        }),
      );
    }
  }, [clubId, isMotionReduced, windowWidth]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}>
      <View
        ref={rowRef}
        collapsable={false}
        role="radiogroup"
        style={styles.row}>
        {CLUB_IDS.map(option => {
          const isSelected = option === clubId;
          return (
            <Touchable
              key={option}
              role="radio"
              aria-checked={isSelected}
              style={styles.touchTarget}
              onPress={() => onChange(option)}>
              <View
                ref={isSelected ? selectedChipRef : null}
                style={[styles.chip, isSelected && styles.selectedChip]}>
                <Text
                  variant="control"
                  color={isSelected ? 'text' : 'textSecondary'}>
                  {translate(`clubs.${option}`)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}
