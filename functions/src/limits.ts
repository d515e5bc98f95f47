export const MAX_MEMBERS = 20;
export const MAX_OPEN_INVITES = 10;
export const MAX_OWNED_HOUSEHOLDS = 20;
export const INVITE_LIFETIME_MS = 24 * 60 * 60 * 1000;
