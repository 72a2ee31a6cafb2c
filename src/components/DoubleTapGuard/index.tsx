import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 280;

interface DoubleTapGuardProps {
  /** Identifies the content of the parent view. */
  contentKey: string | number | boolean;
}

/** Covers its parent briefly after contentKey changes, so that the second tap of a double tap does not reach the new content. */
export function DoubleTapGuard({contentKey}: DoubleTapGuardProps) {
  const [unguardedKey, setUnguardedKey] = useState(contentKey);

  useEffect(() => {
    const timeout = setTimeout(
      () => setUnguardedKey(contentKey),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timeout);
  }, [contentKey]);

  return contentKey === unguardedKey ? null : (
    <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
