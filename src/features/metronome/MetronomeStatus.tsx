import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../app/hooks';
import { StatusLine } from '../../ui/StatusLine';
import { selectIsClickPlaying, type MetronomeState } from './metronomeSlice';

function describePlaying({ settings, beat, rampBpm }: MetronomeState, t: TFunction): string {
  if (beat?.isMuted) return t('metronome.status.silentBar');
  if (settings.volume === 0) return t('metronome.status.volumeOff');
  if (!settings.hasRamp) return t('metronome.status.playing');

  const bpm = rampBpm ?? settings.bpm;
  const targetBpm = settings.rampTargetBpm;
  if (bpm < targetBpm) return t('metronome.status.rampingUp', { targetBpm });
  if (bpm > targetBpm) return t('metronome.status.rampingDown', { targetBpm });
  return t('metronome.status.rampFinished', { targetBpm });
}

function describeStopped({ stopReason, stoppedRampBpm }: MetronomeState, t: TFunction): string {
  if (stopReason === 'stopped' && stoppedRampBpm !== null) {
    return t('metronome.status.rampStopped', { bpm: stoppedRampBpm });
  }
  return t(`metronome.status.${stopReason ?? 'ready'}`);
}

export function MetronomeStatus() {
  const { t } = useTranslation();
  const isPlaying = useAppSelector(selectIsClickPlaying);
  const text = useAppSelector(({ metronome }) =>
    metronome.isPlaying ? describePlaying(metronome, t) : describeStopped(metronome, t),
  );
  return (
    <StatusLine
      testID="metronome-status"
      isActive={isPlaying}
      text={text}
      longestText={t('metronome.status.error')}
    />
  );
}
