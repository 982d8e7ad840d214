import { i18n, languageOf } from '../../frontend/src/i18n';
import type { Device } from '../../frontend/src/services/device/types';
import { systemScaleLimit, TEXT_SCALES } from '../../frontend/src/theme/metrics';

export interface SystemSettings {
  fontScale: number;
  locale: string;
}

const BASE_TEXT_SCALES = Object.entries(TEXT_SCALES);

/**
 * Emulates a phone's font scale and locale from the app's next render on. react-native-web has no font scale,
 * so it is multiplied into TEXT_SCALES, with the limit that `maxFontSizeMultiplier` sets on a phone.
 */
export function applySystemSettings(device: Device, { fontScale, locale }: SystemSettings): void {
  for (const [textSize, textScale] of BASE_TEXT_SCALES) {
    Object.assign(TEXT_SCALES, { [textSize]: textScale * Math.min(fontScale, systemScaleLimit(textScale)) });
  }
  device.info.locale = locale;
  void i18n.changeLanguage(languageOf(locale));
}
