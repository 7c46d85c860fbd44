import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { clickRequested } from '../../app/audioEvents';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { Button, type ButtonProps } from '../../ui/Button';
import { selectIsClickPlaying, stopPressed } from './metronomeSlice';

export function PlayToggle(buttonProps: Pick<ButtonProps, 'testID' | 'size' | 'style'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector(selectIsClickPlaying);
  return (
    <Button
      {...buttonProps}
      variant={isPlaying ? 'active' : 'primary'}
      icon={isPlaying ? Square : Play}
      label={t(isPlaying ? 'metronome.stop' : 'metronome.play')}
      onPress={() => dispatch(isPlaying ? stopPressed() : clickRequested())}
    />
  );
}
