import {type RefObject, useRef} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {View} from 'react-native';
import {MaxFontScaleContext} from '@/components/Text';
import {ShareCardContent} from './ShareCardContent';
import {styles} from './styles';

interface ShareCardProps {
  onReady: (cardRef: RefObject<View | null>) => void;
  onError: () => void;
}

/** Mount it behind opaque content: iOS may capture a transparent or offscreen view as blank. */
export function ShareCard({onReady, onError}: ShareCardProps) {
  const cardRef = useRef<View>(null);
  const hasLaidOutRef = useRef(false);

  function handleLayout() {
    if (!hasLaidOutRef.current) {
      hasLaidOutRef.current = true;
      // The native views are mounted one frame after the layout event.
      requestAnimationFrame(() => onReady(cardRef));
    }
  }

  return (
    <ErrorBoundary fallback={null} onError={onError}>
      <View
        ref={cardRef}
        testID="share-card"
        aria-hidden
        collapsable={false}
        onLayout={handleLayout}
        style={styles.card}>
        <MaxFontScaleContext value={1}>
          <ShareCardContent />
        </MaxFontScaleContext>
      </View>
    </ErrorBoundary>
  );
}
