import type { UploadedFile } from '@dagsro/contract';
import { IconTile } from '../../components/IconTile';
import { RemoteImage } from '../../components/RemoteImage';
import { useCramped } from '../../hooks/useCramped';
import { roundedSquare } from '../../theme/metrics';

const KIND_ICONS = {
  video: { icon: 'play-circle', tone: 'lilac' },
  document: { icon: 'file-document', tone: 'sky' },
} as const;

export function FileThumbnail({ file: { kind, path } }: { file: Pick<UploadedFile, 'kind' | 'path'> }) {
  const size = useCramped() ? 40 : 64;
  if (kind === 'image') return <RemoteImage path={path} style={roundedSquare(size)} />;
  return <IconTile {...KIND_ICONS[kind]} size={size} />;
}
