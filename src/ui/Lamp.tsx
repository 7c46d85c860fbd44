import { View } from 'react-native';
import { useSkin } from '../skins/SkinContext';

interface LampProps {
  state: 'off' | 'on' | 'accent';
  size?: number;
  testID?: string;
}

export function Lamp({ state, size = 10, testID }: LampProps) {
  const { lamp } = useSkin();
  const backgroundColor = lamp[`${state}Color`];
  return (
    <View
      testID={testID}
      style={{ width: size, height: size, borderRadius: lamp.radius, backgroundColor }}
    />
  );
}
