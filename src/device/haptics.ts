export type HapticEffect = 'selection' | 'impact' | 'success' | 'warning' | 'error';

export interface Haptics {
  trigger(effect: HapticEffect): void;
}
