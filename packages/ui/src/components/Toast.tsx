import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, shadow, sizes, space } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { Announced } from './Announced';
import { Rise } from './motion';
import { Text } from './Text';

const SHOWN_FOR_MS = 4000;
const FOOTER_CLEARANCE = sizes.control + space.xxl;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that shows a short message, which outlives the screen that showed it. */
export function useToast(): ShowToast {
  const show = use(ToastContext);
  if (!show) throw new Error('useToast needs a ToastProvider above it.');
  return show;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // An object, so that showing the same message again restarts its time.
  const [toast, setToast] = useState<{ message: string }>();
  const show = useCallback((message: string) => setToast({ message }), []);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ToastContext value={show}>
      {children}
      <Announced
        message={toast?.message}
        style={[styles.place, { bottom: insets.bottom + FOOTER_CLEARANCE }]}
      >
        {toast && (
          <Rise role="status" style={styles.toast}>
            <Text variant="strong" centered style={styles.message}>
              {toast.message}
            </Text>
          </Rise>
        )}
      </Announced>
    </ToastContext>
  );
}

const useStyles = themedStyles((colors) => ({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.card,
    backgroundColor: colors.toast.fill,
    boxShadow: shadow.raised,
  },
  message: { color: colors.toast.text },
}));
