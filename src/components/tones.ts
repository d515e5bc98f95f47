import type {ColorName} from '../context/theme';

/** Pairs of a colour and the ground that it can be read on. */
export const tones = {
  neutral: {color: 'secondaryText', ground: 'page'},
  info: {color: 'primaryText', ground: 'primaryTint'},
  ok: {color: 'ok', ground: 'okTint'},
  low: {color: 'low', ground: 'lowTint'},
  out: {color: 'out', ground: 'outTint'},
} satisfies Record<string, {color: ColorName; ground: ColorName}>;

export type Tone = keyof typeof tones;
