import { languageFor, setLanguage, type Language } from '@waste/frontend';

const KEY = 'language';

export const chosenLanguage = (): Language => languageFor(localStorage.getItem(KEY) ?? navigator.language);

export async function chooseLanguage(language: Language): Promise<void> {
  await setLanguage(language);
  localStorage.setItem(KEY, language);
  document.documentElement.lang = language;
}
