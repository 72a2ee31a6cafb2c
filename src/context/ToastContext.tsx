import {useIsFocused} from '@react-navigation/native';
import {
  createContext,
  type PropsWithChildren,
  useContext,
  useEffect,
  useState,
} from 'react';
import {Toast, type ToastContent} from '@/components/Toast';
import {announceText} from '@/utils/accessibility';

const DURATIONS_MS: Record<ToastContent['kind'], number> = {
  success: 2500,
  error: 5000,
};

const CurrentToastContext = createContext<ToastContent | null>(null);
const ShowToastContext = createContext<(toast: ToastContent) => void>(() => {});

export function ToastProvider({children}: PropsWithChildren) {
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (toast) {
      announceText(toast.message);
      const timeout = setTimeout(
        () => setToast(null),
        DURATIONS_MS[toast.kind],
      );
      return () => clearTimeout(timeout);
    }
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

export function useShowToast() {
  return useContext(ShowToastContext);
}

/** Shows the current toast above its own position. Each scene has one, since an iOS modal covers a toast at the root. */
export function ToastHost() {
  const toast = useContext(CurrentToastContext);
  const isFocused = useIsFocused();
  return toast && isFocused ? <Toast {...toast} /> : null;
}
