// Lingui's Metro transformer compiles an imported catalog.
declare module '*.po' {
  import type { Messages } from '@lingui/core';

  export const messages: Messages;
}
