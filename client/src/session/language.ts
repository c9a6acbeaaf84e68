import AsyncStorage from '@react-native-async-storage/async-storage';
import { languageFor, setLanguage, startTranslation, type Language } from '@waste/frontend';
import { getLocales } from 'expo-localization';

const KEY = 'language';

/** The user's choice, or else the phone's language. */
export async function startLanguage(): Promise<void> {
  // Even a failure of storage needs words to be told in.
  const chosen = await AsyncStorage.getItem(KEY).catch(() => null);
  await startTranslation(languageFor(chosen ?? getLocales()[0].languageTag));
}

export async function chooseLanguage(language: Language): Promise<void> {
  await setLanguage(language);
  await AsyncStorage.setItem(KEY, language);
}
