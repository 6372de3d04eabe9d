/** The page declares its fonts, and shows text before they arrive. */
export function loadFonts(): Promise<void> {
  return Promise.resolve();
}
