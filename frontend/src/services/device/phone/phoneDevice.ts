import type { Device } from '../types';
import { accessibility } from './accessibility';
import { calls } from './calls';
import { haptics } from './haptics';
import { HtmlView } from './HtmlView';
import { info } from './info';
import { PdfView, removeLeftoverDocuments } from './PdfView';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { createPush } from './push';
import { reminders } from './reminders';
import { speech } from './speech';
import { StreamView } from './StreamView';
import { tokens } from './tokens';
import { VideoView } from './VideoView';

export function createPhoneDevice(serverUrl: string): Device {
  void removeLeftoverDocuments();
  return {
    serverUrl,
    info,
    tokens,
    push: createPush(),
    reminders,
    pickers,
    permissions,
    speech,
    haptics,
    accessibility,
    calls,
    views: { Video: VideoView, Pdf: PdfView, Html: HtmlView, Stream: StreamView },
  };
}
