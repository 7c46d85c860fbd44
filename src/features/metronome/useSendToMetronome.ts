import { useAppDispatch, useAppNavigation } from '../../app/hooks';
import { tempoSent } from './metronomeSlice';

/** Returns a function that sets the metronome's tempo and opens its tab, without playing. */
export function useSendToMetronome(): (bpm: number) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return (bpm) => {
    dispatch(tempoSent(bpm));
    navigation.popTo('Tabs', { screen: 'Metronome' });
  };
}
