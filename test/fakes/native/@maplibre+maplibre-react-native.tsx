import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

export { OfflineManager, TransformRequestManager } from '../offlineManager';

/** Every stop that a camera was given. */
export const cameraStops = [];

export function Map({ children, onDidFinishLoadingStyle, ...props }) {
  // eslint-disable-next-line react-hooks/exhaustive-deps
  useEffect(() => void onDidFinishLoadingStyle?.(), []);
  return <View {...props}>{children}</View>;
}

export function Camera({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ setStop: async (stop) => void cameraStops.push(stop) }));
  return <View testID="camera" {...props} />;
}

export const GeoJSONSource = ({ id, ...props }) => <View testID={`source-${id}`} {...props} />;

export const Layer = ({ id, ...props }) => <View testID={`layer-${id}`} {...props} />;

export const Marker = (props) => <View testID="marker" {...props} />;

export const LogManager = { onLog() {} };
