import { applyLanguage } from '../../i18n/i18n';
import { appForegrounded } from '../sessionSlice';
import { selectSettings } from '../settingsSlice';

/** Follows the language setting, and the device's language, which Android changes without a restart. */
export function startLanguageUpdates({ store, startListening }) {
  const updateLanguage = () => applyLanguage(selectSettings(store.getState()).language);

  startListening({
    predicate: (action, state, previousState) =>
      appForegrounded.match(action) ||
      selectSettings(state).language !== selectSettings(previousState).language,
    effect: updateLanguage,
  });
  updateLanguage();
}
