import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../store';
import { corruptionFlagChanged } from '../store/auth';
import { showToast } from './Toasts';

/** Shows one warning after start-up if persisted data was corrupt. */
export function CorruptionToast() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const shouldShow = useAppSelector(({ auth }) => auth.persistedDataWasCorrupt && auth.phase !== 'starting');
  useEffect(() => {
    if (!shouldShow) return;
    showToast({ tone: 'warning', text: t('offline.damaged') });
    dispatch(corruptionFlagChanged(false));
  }, [shouldShow, dispatch, t]);
  return null;
}
