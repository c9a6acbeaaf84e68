import AsyncStorage from '@react-native-async-storage/async-storage';
import { languageFor, setLanguage, startTranslation, type Language } from '@waste/frontend';
import { getLocales } from 'expo-localization';

const KEY = 'language';

/** The user's choice, or else the phone's language. */
export async function startLanguage(): Promise<void> {
  await startTranslation(languageFor((await AsyncStorage.getItem(KEY)) ?? getLocales()[0].languageTag));
}

export async function chooseLanguage(language: Language): Promise<void> {
  await setLanguage(language);
  await AsyncStorage.setItem(KEY, language);
}
