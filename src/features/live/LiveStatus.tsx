import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../app/hooks';
import { StatusLine } from '../../ui/StatusLine';
import { selectIsLiveActive, selectStatusKey } from './liveSelectors';

export function LiveStatus() {
  const { t } = useTranslation();
  const isActive = useAppSelector(selectIsLiveActive);
  const statusKey = useAppSelector(selectStatusKey);
  return (
    <StatusLine
      testID="live-status"
      isActive={isActive}
      text={t(`live.status.${statusKey}`)}
      longestText={t('live.status.quiet')}
    />
  );
}
