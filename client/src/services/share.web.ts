import type * as Native from './share';

export const saveAndShare: typeof Native.saveAndShare = async ({ name, mimeType, content }) => {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // The browser reads the address after the click returns.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
};
