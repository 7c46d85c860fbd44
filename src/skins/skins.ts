import { classic } from './classic';

export const skins = { classic };

export type SkinId = keyof typeof skins;

export const SKIN_IDS = Object.keys(skins) as SkinId[];
export const DEFAULT_SKIN_ID: SkinId = 'classic';
