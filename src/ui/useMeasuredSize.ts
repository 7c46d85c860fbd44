import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../skins/artwork';

/** The size of the view given the returned `onLayout`; zero until the first layout. */
export function useMeasuredSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A covered screen reports zero; keeping its last size avoids a blank frame on return.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }, []);
  return [size, onLayout];
}
