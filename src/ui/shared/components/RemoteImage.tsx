import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useDeviceServices } from '../../../device/useDeviceServices';

/** Fills its parent. `url` is absolute, a data URI, or a path on the API. */
export function RemoteImage({ url, onError }: { url: string; onError?: () => void }): ReactElement {
  const { apiBaseUrl } = useDeviceServices();
  const uri = url.startsWith('/') ? apiBaseUrl + url : url;
  return <Image accessibilityIgnoresInvertColors source={{ uri }} onError={onError} style={StyleSheet.absoluteFill} />;
}
