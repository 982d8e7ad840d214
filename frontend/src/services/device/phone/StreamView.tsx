import { MediaStream, RTCView } from 'react-native-webrtc';
import type { DeviceViews } from '../types';
import { fill } from './fill';

export const StreamView: DeviceViews['Stream'] = ({ stream, label, own }) => (
  <RTCView
    streamURL={stream instanceof MediaStream ? stream.toURL() : undefined}
    accessible
    accessibilityRole="image"
    accessibilityLabel={label}
    mirror={own}
    objectFit="cover"
    zOrder={own ? 1 : 0}
    style={fill}
  />
);
