import type {AppStore} from './appStore';

/** Keeps the keyboard and the phone's dialogs in the chosen appearance. */
export function watchAppearance(app: AppStore): () => void {
  return app.subscribe(({settings}, before) => {
    if (settings.appearance !== before.settings.appearance) {
      app.services.system.setAppearance(settings.appearance);
    }
  });
}
