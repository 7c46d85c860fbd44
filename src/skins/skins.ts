import { classic } from './classic';
import { dark } from './dark';
import { risograph } from './risograph';
import { seismograph } from './seismograph';

export const skins = { classic, risograph, seismograph, dark };

export type SkinId = keyof typeof skins;

export const SKIN_IDS = Object.keys(skins) as SkinId[];
export const DEFAULT_SKIN_ID: SkinId = 'classic';
