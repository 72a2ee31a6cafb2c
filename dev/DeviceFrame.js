import {useEffect, useState} from 'react';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

const NOTCHED_PHONE_INSETS = {top: 47, bottom: 34, left: 0, right: 0};
const STATUS_BAR_INSETS = {top: 24, bottom: 0, left: 0, right: 0};
const MIN_NOTCHED_ASPECT_RATIO = 2;

function measureDevice() {
  const {clientWidth: width, clientHeight: height} = document.body;
  return {
    frame: {x: 0, y: 0, width, height},
    insets:
      height / width >= MIN_NOTCHED_ASPECT_RATIO
        ? NOTCHED_PHONE_INSETS
        : STATUS_BAR_INSETS,
  };
}

/** Supplies the frame and safe-area insets of a device the size of the body, and draws its system bars. */
export function DeviceFrame({children}) {
  const [{frame, insets}, setDevice] = useState(measureDevice);

  useEffect(() => {
    const handleResize = () => setDevice(measureDevice());
    window.addEventListener('resize', handleResize);
    return () => window.removeEventListener('resize', handleResize);
  }, []);

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      <div aria-hidden className="status-bar" style={{height: insets.top}}>
        9:41
      </div>
      {insets.bottom > 0 && <div className="home-indicator" />}
    </SafeAreaFrameContext>
  );
}
