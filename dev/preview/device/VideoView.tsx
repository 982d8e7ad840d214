import { useEffect, useRef } from 'react';
import type { DeviceViews } from '../../../frontend/src/services/device/types';
import { fill } from './fill';

export const VideoView: DeviceViews['Video'] = ({ uri, label, paused, onError }) => {
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (paused) video.current?.pause();
    // Where the browser refuses to start by itself, its play button is there.
    else video.current?.play().catch(() => {});
  }, [paused, uri]);

  return (
    <video ref={video} src={uri} aria-label={label} controls playsInline onError={onError} style={fill} />
  );
};
