import type { MemberSummary } from '@dagsro/contract';
import { i18n } from '../../i18n';
import { dateText } from '../../utils/dateText';

/** Translated labels for a member's admin flag and end date. */
export function getStatusLabels({ isAdmin, endDate }: MemberSummary): string[] {
  const labels: string[] = [];
  if (isAdmin) labels.push(i18n.t('admin.administrator'));
  if (endDate) labels.push(i18n.t('admin.until', { date: dateText(endDate, 'numeric', i18n.language) }));
  return labels;
}
