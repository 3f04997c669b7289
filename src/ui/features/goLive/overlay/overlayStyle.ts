import { darkTheme } from '../../../shared/theme';

/** The video looks the same whichever theme the phone uses. */
export const OVERLAY_COLORS = darkTheme.colors;

// In pixels of the video.
export const OVERLAY_MARGIN = 48;
export const OVERLAY_RADIUS = 12;
