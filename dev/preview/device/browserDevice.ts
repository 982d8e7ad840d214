import { createTapRelay } from '../../../frontend/src/services/device/tapRelay';
import type { Device } from '../../../frontend/src/services/device/types';
import { calls } from './calls';
import { HtmlView } from './HtmlView';
import { PdfView } from './PdfView';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { createPush } from './push';
import { createReminders } from './reminders';
import { speech } from './speech';
import { StreamView } from './StreamView';
import { tokens } from './tokens';
import { VideoView } from './VideoView';

export function createBrowserDevice(serverUrl: string): Device {
  const taps = createTapRelay();
  return {
    serverUrl,
    info: { platform: 'web', model: 'Browser', locale: navigator.language },
    tokens,
    push: createPush(taps),
    reminders: createReminders(taps),
    pickers,
    permissions,
    speech,
    haptics: { tick: () => void navigator.vibrate?.(10) },
    accessibility: { moveFocus: (view) => view.focus() },
    calls,
    views: { Video: VideoView, Pdf: PdfView, Html: HtmlView, Stream: StreamView },
  };
}
