import type { ArchiveVisibility } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/inputs/ChoiceChips';
import { Notice } from '../../components/Notice';
import { useMembership } from '../../hooks/useServices';
import { getVisibilityLabelKey, getVisibilityOptions, VISIBILITY_ICONS, type Destination } from './audience';

interface Props {
  serviceId: string;
  destination: Destination;
  ownerName: string | null | undefined;
  isUploader: boolean;
  value: ArchiveVisibility;
  onChange: (value: ArchiveVisibility) => void;
  error?: string;
}

/** The visibility choice, with a sentence that says who will see the file. */
export function VisibilityInput({ serviceId, destination, ownerName, isUploader, ...input }: Props) {
  const { t } = useTranslation();
  const { role, serviceName } = useMembership(serviceId);
  const options = getVisibilityOptions(destination, role, isUploader).map((value) => ({
    value,
    label: t(getVisibilityLabelKey(destination, value)),
    icon: VISIBILITY_ICONS[value],
  }));

  function describeAudience(visibility: ArchiveVisibility): string {
    const name = ownerName ?? t('archive.theCitizen');
    if (visibility !== 'private')
      return t(`archive.audience.${destination}.${visibility}`, { name, serviceName });
    if (destination === 'citizen') return t('archive.audience.youAndOwner', { name });
    return t(isUploader ? 'archive.audience.onlyYou' : 'archive.audience.youAndUploader');
  }

  return (
    <>
      <ChoiceChips {...input} label={t('files.visibility')} options={options} />
      <Notice announced tone="sky" icon="eye-outline" text={describeAudience(input.value)} />
    </>
  );
}
