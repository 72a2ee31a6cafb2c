import {Text} from 'react-native';
import {memoWithChildren} from '@/utils/memoWithChildren';

/** A run inside a Text, whose font and color it inherits. */
export const TextSpan = memoWithChildren(Text);
