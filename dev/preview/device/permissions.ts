import type { Permissions } from '../../../frontend/src/services/device/types';

export const permissions: Permissions = {
  // A browser asks for consent only when the camera or microphone is opened.
  async request(what) {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({
        video: what === 'camera',
        audio: what === 'microphone',
      });
      stream.getTracks().forEach((track) => track.stop());
      return true;
    } catch {
      return false;
    }
  },
  async openSettings() {
    window.alert('A phone opens its settings here. In a browser, use the icon beside the address.');
  },
};
