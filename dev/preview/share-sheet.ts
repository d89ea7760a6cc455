/** A desktop browser can lack the share sheet behind `Share.share`. The text is then shown in a dialog. */
export function provideShareSheet(): void {
  if (!('share' in navigator)) {
    Object.assign(navigator, {
      share: ({ text }: ShareData) => {
        alert(text);
        return Promise.resolve();
      },
    });
  }
}
