import {loadSkia} from './loadSkia';

// Skia's modules look for CanvasKit as they load, so the app is imported after.
await loadSkia();
await import('./startApp');
