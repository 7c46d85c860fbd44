import { useEffect, useEffectEvent, useState } from 'react';
import { Button, type ButtonProps } from './Button';
import { ACTIVATION_KEYS } from './input';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 100;

interface RepeatButtonProps extends Omit<ButtonProps, 'onPress' | 'isLabelHidden'> {
  onStep: () => void;
}

/** An icon key that steps once per press, and repeats while it is held. */
export function RepeatButton({ onStep, ...buttonProps }: RepeatButtonProps) {
  const [isRepeating, setIsRepeating] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  // A key that becomes disabled while held does not receive the release.
  if (isRepeating && buttonProps.disabled) setIsRepeating(false);

  useEffect(() => {
    if (!isRepeating) return;
    const interval = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isRepeating]);

  return (
    <Button
      {...buttonProps}
      isLabelHidden
      delayLongPress={REPEAT_DELAY_MS}
      onPress={onStep}
      onLongPress={() => {
        onStep();
        setIsRepeating(true);
      }}
      onKeyDown={(event) => {
        // A keyboard gives no long press; its auto-repeat starts ours instead.
        if (!event.repeat || !ACTIVATION_KEYS.includes(event.key)) return;
        event.preventDefault();
        setIsRepeating(true);
      }}
      onPressOut={() => setIsRepeating(false)}
    />
  );
}
