/** Each name has its own storage and keychain: `?phone=b` is a second phone. */
export const phoneName =
  new URLSearchParams(location.search).get('phone') ?? 'a';
