/** The installed app is updated by its store. The web build does this itself. */
export const lookForRelease = (): void => undefined;

export const switchReleaseWhenIdle =
  (_mayRestart: () => boolean): (() => void) =>
  () =>
    undefined;
