import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { listeningRequested } from '../../app/audioEvents';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { Button } from '../../ui/Button';
import { selectIsLiveActive } from './liveSelectors';
import { stopPressed } from './liveSlice';

export function LiveToggle() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isActive = useAppSelector(selectIsLiveActive);
  return (
    <Button
      testID="live-toggle"
      size="large"
      variant={isActive ? 'active' : 'primary'}
      icon={isActive ? Square : Mic}
      label={t(isActive ? 'live.stop' : 'live.start')}
      onPress={() => dispatch(isActive ? stopPressed() : listeningRequested())}
    />
  );
}
