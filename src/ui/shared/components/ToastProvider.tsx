import { createContext, useCallback, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { applyAlpha, SPACING } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

type ToastTone = 'success' | 'error' | 'info';
type ShowToast = (message: string, tone?: ToastTone) => void;

const TOAST_DURATION_MS = 4000;

const TONE_ICONS = {
  success: { name: 'check-circle', color: 'primary' },
  error: { name: 'alert-circle', color: 'danger' },
  info: { name: 'information', color: 'textSecondary' },
} as const;

const ToastContext = createContext<ShowToast>(() => {
  throw new Error('useToast requires a FeedbackProvider');
});

export function useToast(): ShowToast {
  return useContext(ToastContext);
}

const Bubble = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.sm}px;
  padding: 12px 16px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.borderStrong};
  background-color: ${({ theme }) => (theme.isDark ? theme.colors.raised : theme.colors.surface)};
  box-shadow: 0 6px 20px ${({ theme }) => applyAlpha(theme.colors.black, 0.2)};
`;

const styles = StyleSheet.create({
  host: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, alignItems: 'center', pointerEvents: 'none' },
});

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; tone: ToastTone } | null>(null);
  const showToast = useCallback<ShowToast>((message, tone = 'success') => setToast({ message, tone }), []);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Animated.View entering={FadeInUp.duration(180)} style={[styles.host, { top: top + SPACING.sm }]}>
          <Bubble role="status">
            <Icon {...TONE_ICONS[toast.tone]} size={20} />
            <Text variant="label">{toast.message}</Text>
          </Bubble>
        </Animated.View>
      )}
    </ToastContext>
  );
}
