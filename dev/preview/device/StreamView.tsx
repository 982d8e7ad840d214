import { useEffect, useRef } from 'react';
import type { DeviceViews } from '../../../frontend/src/services/device/types';
import { fill } from './fill';

export const StreamView: DeviceViews['Stream'] = ({ stream, label, own }) => {
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (video.current && stream instanceof MediaStream) video.current.srcObject = stream;
  }, [stream]);

  return (
    <video
      ref={video}
      aria-label={label}
      autoPlay
      playsInline
      muted={own}
      style={{ ...fill, objectFit: 'cover', transform: own ? 'scaleX(-1)' : undefined }}
    />
  );
};
