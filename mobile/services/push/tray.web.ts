// The web app uses no system notifications, so every push shows as a banner.

export const prepareTray = (): Promise<void> => Promise.resolve();
export const showInTray = (): Promise<boolean> => Promise.resolve(false);
export const followTrayTaps = (): (() => void) => () => undefined;
export const clearTray = (): Promise<void> => Promise.resolve();
