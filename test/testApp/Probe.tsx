import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../src/app/hooks';
import { selectShownReading, selectStatusKey } from '../../src/features/live/liveSelectors';
import type { LiveUpdate } from '../acceptance/driver';

const PUBLISH_INTERVAL_MS = 250;

export interface ProbeReport {
  liveUpdates: LiveUpdate[];
  clickSeconds: number[];
}

function useLiveUpdates() {
  const { t } = useTranslation();
  const updates = useRef<LiveUpdate[]>([]);
  const startMs = useRef<number>(undefined);
  const elapsedSeconds = useAppSelector((state) => state.live.elapsedSeconds);
  const bpm = useAppSelector(selectShownReading)?.bpm ?? null;
  const statusKey = useAppSelector(selectStatusKey);

  useEffect(() => {
    if (statusKey === 'ready') return;
    startMs.current ??= performance.now();
    const seconds = (performance.now() - startMs.current) / 1000;
    updates.current.push({ seconds, bpm, status: t(`live.status.${statusKey}`) });
  }, [elapsedSeconds, bpm, statusKey, t]);
  return updates;
}

/** Detox cannot run code in the app, so it reads measurements from this view's label, as JSON. */
export function Probe({ getClickSeconds }: { getClickSeconds: () => number[] }) {
  const liveUpdates = useLiveUpdates();
  const [report, setReport] = useState<ProbeReport>({ liveUpdates: [], clickSeconds: [] });

  useEffect(() => {
    const interval = setInterval(
      () => setReport({ liveUpdates: [...liveUpdates.current], clickSeconds: getClickSeconds() }),
      PUBLISH_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [liveUpdates, getClickSeconds]);

  return (
    <View testID="probe" accessible aria-label={JSON.stringify(report)} style={styles.probe} />
  );
}

const styles = StyleSheet.create({
  probe: { position: 'absolute', width: 1, height: 1, pointerEvents: 'none' },
});
