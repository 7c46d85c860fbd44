import { createContext, use } from 'react';
import type { Skin } from './skin';
import { DEFAULT_SKIN_ID, skins } from './skins';

export const SkinContext = createContext<Skin>(skins[DEFAULT_SKIN_ID]);

export function useSkin(): Skin {
  return use(SkinContext);
}
