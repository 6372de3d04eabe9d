/** expo-localization would first load the browser's number formats, which delays the first screen. */
export function deviceLanguageTag(): string {
  return navigator.language;
}
