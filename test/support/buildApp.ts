import { rm } from 'node:fs/promises';
import { buildPreview } from '../../dev/preview/productionBuild';

export default async function buildApp() {
  const outputDirectory = await buildPreview();
  process.env.PREVIEW_BUILD_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, { recursive: true });
}
