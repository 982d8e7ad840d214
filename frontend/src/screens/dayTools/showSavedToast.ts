import { showToast } from '../../components/Toasts';
import { i18n } from '../../i18n';
import { dateText } from '../../utils/dateText';

/** Names the saved item's `date`, since the list that the form returns to may show another one. */
export function showSavedToast({ date }: { date: string }): void {
  const text = i18n.t('dayTools.savedFor', { date: dateText(date, 'long', i18n.language) });
  showToast({ tone: 'success', text });
}
