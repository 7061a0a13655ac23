import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { NetworkError } from '../../core/api/errors';
import { LANGUAGES, resolveLanguage, type Language } from '../../core/locale';
import { i18n } from '../../i18n';
import { usePlatform } from '../../platform/PlatformContext';
import { useApi, useIsForeground, useIsOnline, useSession, useSessionActions } from '../session';

const LANGUAGE_KEY = 'language';

/** Each name is in its own language, so these are never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  id: 'Bahasa Indonesia',
  pt: 'Português',
  zh: '简体中文',
};

/** A `choice` of null follows the device. */
const useLanguageStore = create<{ choice: Language | null }>(() => ({ choice: null }));

/** Returns the first supported language in `languageTags`, or English. */
export function selectDeviceLanguage(languageTags: string[]): Language {
  const isSupported = (tag: string): boolean => resolveLanguage(tag) === tag.split('-')[0];
  return resolveLanguage(languageTags.find(isSupported) ?? 'en');
}

export function useLanguage(): Language {
  return resolveLanguage(useTranslation().i18n.language);
}

export function useLanguageChoice(): [Language | null, (choice: Language | null) => void] {
  const { storage, device, reportError } = usePlatform();
  function setChoice(choice: Language | null): void {
    useLanguageStore.setState({ choice });
    i18n
      .changeLanguage(choice ?? selectDeviceLanguage(device.getLanguageTags()))
      .catch(reportError);
    const write = choice ? storage.setItem(LANGUAGE_KEY, choice) : storage.removeItem(LANGUAGE_KEY);
    write.catch(reportError);
  }
  return [useLanguageStore((state) => state.choice), setChoice];
}

/** Sends the app's language to the server, which writes mail and notifications in it. */
function useUserLanguageSync(isEnabled: boolean): void {
  const { reportError } = usePlatform();
  const { api } = useApi();
  const { setUser } = useSessionActions();
  const language = useLanguage();
  const userLanguage = useSession()?.account.user.language;
  const isOnline = useIsOnline();
  const shouldSync =
    isEnabled && isOnline && userLanguage !== undefined && userLanguage !== language;

  useEffect(() => {
    if (!shouldSync) return;
    api.patch('/api/v1/me', { body: { language } }).then(setUser, (error: unknown) => {
      // The request is repeated when the app is next online and in the foreground.
      if (!(error instanceof NetworkError)) reportError(error);
    });
  }, [shouldSync, api, language, setUser, reportError]);
}

/** Applies the stored choice or the device's language. Returns whether one has been applied. */
export function useLanguageLifecycle(): boolean {
  const { storage, device, reportError } = usePlatform();
  const [isLoaded, setIsLoaded] = useState(false);
  const isForeground = useIsForeground();

  const applyStoredChoice = useCallback(async () => {
    const storedValue = await storage.getItem(LANGUAGE_KEY);
    const choice = LANGUAGES.find((language) => language === storedValue) ?? null;
    useLanguageStore.setState({ choice });
    const language = choice ?? selectDeviceLanguage(device.getLanguageTags());
    if (language !== i18n.language) await i18n.changeLanguage(language);
  }, [storage, device]);

  // Android changes its language without restarting the app, so each return applies it again.
  useEffect(() => {
    void applyStoredChoice()
      .catch(reportError)
      .then(() => setIsLoaded(true));
  }, [applyStoredChoice, isForeground, reportError]);

  useUserLanguageSync(isLoaded && isForeground);
  return isLoaded;
}
