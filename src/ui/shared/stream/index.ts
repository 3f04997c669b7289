export * from './StreamStatus';
export * from './useOpenYouTube';
export * from './useYouTubeConnection';
export * from './WatchLiveButton';
export * from './YouTubeAccountCard';
