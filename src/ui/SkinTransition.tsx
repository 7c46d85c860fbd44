import { MotiView } from 'moti';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSkin } from '../skins/SkinContext';

/** After a change of skin, fades a tint of the previous background off the restyled app. */
export function SkinTransition() {
  const skin = useSkin();
  const [change, setChange] = useState({ from: skin, to: skin });
  if (change.to !== skin) setChange({ from: change.to, to: skin });
  if (change.from === change.to) return null;

  return (
    <MotiView
      key={change.to.name}
      testID="skin-transition"
      from={{ opacity: 0.7 }}
      animate={{ opacity: 0 }}
      transition={{ type: 'timing', duration: 220 }}
      style={[styles.tint, { backgroundColor: change.from.surfaces.screen.color }]}
    />
  );
}

const styles = StyleSheet.create({
  tint: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
