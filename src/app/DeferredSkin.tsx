import { useDeferredValue, type PropsWithChildren } from 'react';
import { SkinContext, useSkin } from '../skins/SkinContext';

/** Restyles `children` in a later, interruptible render. For screens that the skin picker covers. */
export function DeferredSkin({ children }: PropsWithChildren) {
  const skin = useDeferredValue(useSkin());
  return <SkinContext value={skin}>{children}</SkinContext>;
}
