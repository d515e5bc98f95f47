// Firestore's React Native build streams through this, which Node lacks.
global.XMLHttpRequest = require('xmlhttprequest').XMLHttpRequest;

// When a connection breaks, the SDK fetches a picture from Google to see if the
// network is up. Tests talk to this computer only.
const nodeFetch = global.fetch;
global.fetch = (url, options) =>
  new URL(url).hostname === '127.0.0.1'
    ? nodeFetch(url, options)
    : Promise.reject(new Error(`Tests may not fetch ${url}`));
