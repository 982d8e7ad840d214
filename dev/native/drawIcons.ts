// Draws the phones' icons and launch logo from the sunrise mark: npx tsx dev/native/drawIcons.ts
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { FRONTEND } from './project';

const DRAWABLES = join(FRONTEND, 'android/app/src/main/res/drawable');
const IMAGE_SETS = join(FRONTEND, 'ios/Dagsro/Images.xcassets');
const MARK_SIZE = 24;
const LAUNCH_LOGO_POINTS = 120;

const mark = await readFile(join(FRONTEND, 'src/assets/brand/sunrise.svg'), 'utf8');
const attribute = (name: string) => mark.match(` ${name}="([^"]+)"`)?.[1];

function logo(pixels: number, shape: 'square' | 'round') {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
    <linearGradient id="ground" x2="1" y2="1"><stop stop-color="#4C5FD0"/><stop offset="1" stop-color="#764BA2"/></linearGradient>
    <rect width="100" height="100" rx="${shape === 'round' ? 50 : 0}" fill="url(#ground)"/>
    ${mark.replace('<svg', '<svg x="16" y="16" width="68" height="68"')}
  </svg>`;
  return sharp(Buffer.from(svg));
}

function androidVector({ dp, margin }: { dp: number; margin: number }) {
  const viewport = MARK_SIZE + 2 * margin;
  return `<!-- Generated from src/assets/brand/sunrise.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="${dp}dp"
  android:height="${dp}dp"
  android:viewportWidth="${viewport}"
  android:viewportHeight="${viewport}">
  <group android:translateX="${margin}" android:translateY="${margin}">
    <path
      android:pathData="${attribute('d')}"
      android:strokeColor="${attribute('stroke')}"
      android:strokeLineCap="${attribute('stroke-linecap')}"
      android:strokeWidth="${attribute('stroke-width')}" />
  </group>
</vector>
`;
}

// A launcher may cut away all but the middle 66 of an adaptive icon's 108 dp.
await writeFile(join(DRAWABLES, 'ic_launcher_foreground.xml'), androidVector({ dp: 108, margin: 14 }));
await writeFile(join(DRAWABLES, 'ic_notification.xml'), androidVector({ dp: 24, margin: 0 }));

// The App Store refuses an icon with an alpha channel.
await logo(1024, 'square').removeAlpha().toFile(join(IMAGE_SETS, 'AppIcon.appiconset/AppIcon.png'));
for (const scale of [2, 3]) {
  const file = join(IMAGE_SETS, `LaunchLogo.imageset/LaunchLogo@${scale}x.png`);
  await logo(LAUNCH_LOGO_POINTS * scale, 'round').toFile(file);
}
