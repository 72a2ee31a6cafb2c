import {View} from 'react-native';
import {memoWithChildren} from '@/utils/memoWithChildren';

/** A View around content that changes during a drag. Its style must be referentially stable. */
export const MemoView = memoWithChildren(View);
