import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { RADIUS, SPACING } from '../theme';
import { CloseGuardContext, type CloseGuard } from './CloseGuardContext';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { useScreenReaderTrap } from './SheetHost';
import { Text } from './Text';
import { TextInputComponentContext, type TextInputProps } from './TextInput';
import { useHardwareBack } from './useHardwareBack';

export interface SheetProps {
  visible: boolean;
  /**
   * Called for the close button, the backdrop, a downward swipe and Android Back, unless a child's
   * `useSheetDiscardGuard` keeps the sheet open. It must clear `visible`.
   */
  onClose: () => void;
  title: string;
  titleLeading?: ReactNode;
  titleTrailing?: ReactNode;
  footer?: ReactNode;
  /** Fills the screen in place of fitting the content, for content that changes height such as search results. */
  fullHeight?: boolean;
  /** False leaves the scrolling of a `fullHeight` sheet to a `SheetList` among its children. */
  scroll?: boolean;
  children?: ReactNode;
}

export const SHEET_ANIMATION_MS = 220;

const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS };
/** In landscape, a sheet is centred at this width. */
const MAX_WIDTH = 600;
const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const SheetTextInput = BottomSheetTextInput as ComponentType<TextInputProps>;

export function SheetPanel(props: SheetProps): ReactElement {
  const {
    visible,
    onClose,
    title,
    titleLeading,
    titleTrailing,
    footer,
    fullHeight = false,
    scroll = true,
    children,
  } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();
  const sideMargin = Math.max(insets.left, insets.right, (width - MAX_WIDTH) / 2);
  const sheetRef = useRef<BottomSheet>(null);
  const scrimOpacity = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: scrimOpacity.value }));
  // The guard's question is a sheet too, and screen readers must reach only that one.
  const [isConfirming, setIsConfirming] = useState(false);
  const closeGuardRef = useRef<CloseGuard | null>(null);
  const setCloseGuard = useCallback((guard: CloseGuard | null) => {
    closeGuardRef.current = guard;
  }, []);

  function requestClose(): void {
    if (closeGuardRef.current === null) {
      onClose();
      return;
    }
    setIsConfirming(true);
    void closeGuardRef.current().then(isConfirmed => (isConfirmed ? onClose() : setIsConfirming(false)));
  }

  function handleSwipeClose(): void {
    // The swipe has moved the sheet off the screen. It returns behind the question, with its children still mounted.
    if (closeGuardRef.current !== null) {
      sheetRef.current?.snapToIndex(0);
    }
    requestClose();
  }

  useHardwareBack(visible, requestClose);
  useScreenReaderTrap(visible);

  useEffect(() => {
    Keyboard.dismiss();
    scrimOpacity.set(withTiming(visible ? 1 : 0, ANIMATION_CONFIG));
    if (!visible) {
      sheetRef.current?.forceClose();
    }
  }, [visible, scrimOpacity]);

  const bottomPadding = { paddingBottom: insets.bottom + SPACING.lg };
  const footerView = footer ? (
    <Column gap="sm" paddingX="lg" style={[{ paddingTop: SPACING.md }, bottomPadding]}>
      {footer}
    </Column>
  ) : (
    <View style={bottomPadding} />
  );
  const contentView = (
    <Column flex={!scroll} gap="md" paddingX="lg">
      {children}
    </Column>
  );
  const titleView = (
    <Row gap="sm" style={{ paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingBottom: SPACING.sm }}>
      {titleLeading}
      <Text role="heading" variant="heading" style={{ flex: 1, paddingVertical: SPACING.sm }}>
        {title}
      </Text>
      {titleTrailing}
      <View style={{ alignSelf: 'flex-start' }}>
        {' '}
        <IconButton icon="close" color="textSecondary" label={t('close')} onPress={requestClose} />
      </View>
    </Row>
  );

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={!isConfirming}
      aria-hidden={!visible || isConfirming}
      onAccessibilityEscape={requestClose}
      style={[StyleSheet.absoluteFill, { pointerEvents: visible ? 'auto' : 'none' }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}>
        {/* The close button is the accessible equivalent of the backdrop. */}
        <Pressable aria-hidden tabIndex={-1} onPress={requestClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animationConfigs={ANIMATION_CONFIG}
        snapPoints={fullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
        enableDynamicSizing={!fullHeight}
        enablePanDownToClose
        enableContentPanningGesture={false}
        keyboardBehavior={fullHeight ? 'extend' : 'interactive'}
        keyboardBlurBehavior="restore"
        topInset={insets.top + SPACING.sm}
        onClose={visible ? handleSwipeClose : undefined}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        style={{ marginHorizontal: sideMargin }}
      >
        <TextInputComponentContext value={SheetTextInput}>
          <CloseGuardContext value={setCloseGuard}>
            {fullHeight && titleView}
            {scroll ? (
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                {!fullHeight && titleView}
                {contentView}
                {!fullHeight && footerView}
              </BottomSheetScrollView>
            ) : (
              contentView
            )}
            {fullHeight && footerView}
          </CloseGuardContext>
        </TextInputComponentContext>
      </BottomSheet>
    </View>
  );
}

function SheetBackground(): ReactElement {
  const { colors } = useTheme();
  const shape = { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet };
  return <View style={[StyleSheet.absoluteFill, shape, { backgroundColor: colors.surface }]} />;
}

function SheetHandle(): ReactElement {
  const { colors } = useTheme();
  return (
    <Column align="center" paddingY="sm">
      <View style={{ width: 40, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.borderStrong }} />
    </Column>
  );
}
