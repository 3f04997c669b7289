import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { SPACING } from '../theme';
import { Divider } from './Card';
import { Column } from './Layout';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps {
  /** A `TabHeader`, a `StackHeader`, or a view that starts with one. The header pads for the status bar. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Scrolls the children, with screen padding and a gap between them. Omit it when a child is a list. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Enables pull to refresh on a scrolling screen. */
  onRefresh?: () => unknown;
  children?: ReactNode;
}

const Background = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
});

export function Screen({ header, footer, scroll = false, scrollRef, onRefresh, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = useRefreshControl(onRefresh);
  const safeAreaPadding = {
    paddingTop: header ? 0 : insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <Background style={safeAreaPadding}>
      {/* Android draws edge to edge and does not resize the window, so both platforms need the padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            contentContainerStyle={styles.scrollContent}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
          >
            {children}
          </ScrollView>
        ) : (
          <Column flex>{children}</Column>
        )}
        {footer && scroll ? <Divider /> : null}
        {footer ? (
          <Column gap="sm" paddingX="lg" paddingY="md">
            {footer}
          </Column>
        ) : null}
      </KeyboardAvoidingView>
    </Background>
  );
}
