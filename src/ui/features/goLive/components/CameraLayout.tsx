import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { Column, Row } from '../../../shared/components';
import { darkTheme, SPACING } from '../../../shared/theme';
import { STOP_BUTTON_SIZE } from './CameraButton';
import { VIDEO_ASPECT_RATIO } from './VideoThumbnail';

interface CameraLayoutProps {
  /** Fills a box with the video's aspect ratio, so the preview shows exactly what is sent. */
  video: ReactNode;
  status: ReactNode;
  cornerControl: ReactNode;
  notice: ReactNode;
  /** Stacked on the right, above the end of `bottomControls`. */
  sideControls: ReactNode;
  bottomControls: ReactNode;
}

const styles = StyleSheet.create({
  background: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: darkTheme.colors.black },
  controls: { position: 'absolute', alignItems: 'flex-end', pointerEvents: 'box-none' },
  middle: { flex: 1, alignSelf: 'stretch', pointerEvents: 'box-none' },
  noticeArea: { paddingTop: SPACING.sm, paddingLeft: STOP_BUTTON_SIZE, pointerEvents: 'box-none' },
  notice: { width: '100%', maxWidth: 420 },
  side: { width: STOP_BUTTON_SIZE, paddingBottom: SPACING.sm, pointerEvents: 'box-none' },
});

/** Keeps the controls on the right, clear of the overlay and of the safe area. It is dark in either theme. */
export function CameraLayout(props: CameraLayoutProps): ReactElement {
  const { video, status, cornerControl, notice, sideControls, bottomControls } = props;
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = Math.min(window.width, window.height * VIDEO_ASPECT_RATIO);
  const controlsArea = {
    top: Math.max(insets.top, SPACING.md),
    right: Math.max(insets.right, SPACING.md),
    bottom: Math.max(insets.bottom, SPACING.md),
    left: Math.max(insets.left, SPACING.md),
  };
  return (
    <ThemeProvider theme={darkTheme}>
      <View style={styles.background}>
        <View style={{ width, height: width / VIDEO_ASPECT_RATIO }}>{video}</View>
        <View style={[styles.controls, controlsArea]}>
          <Row gap="sm">
            {status}
            <Column align="center" style={{ width: STOP_BUTTON_SIZE }}>
              {cornerControl}
            </Column>
          </Row>
          <Row align="stretch" gap="sm" style={styles.middle}>
            <Column flex align="center" style={styles.noticeArea}>
              <Column gap="sm" style={styles.notice}>
                {notice}
              </Column>
            </Column>
            <Column gap="sm" align="center" justify="flex-end" style={styles.side}>
              {sideControls}
            </Column>
          </Row>
          <Row gap="sm">{bottomControls}</Row>
        </View>
      </View>
    </ThemeProvider>
  );
}
