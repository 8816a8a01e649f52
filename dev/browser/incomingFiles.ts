import type { IncomingFiles } from '@/services/device/incomingFiles';

import { describeBrowserFile } from './filePicker';

/** Dropping one file on the window stands in for "Open with", and dropping several for a share. */
export const incomingFiles: IncomingFiles = {
  addListener(listener) {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    function handleDrop(event: DragEvent): void {
      event.preventDefault();
      const files = [...(event.dataTransfer?.files ?? [])].map(describeBrowserFile);
      if (files[0] && files.length === 1) listener.onOpen(files[0]);
      else listener.onShare(files);
    }
    window.addEventListener('dragover', (event) => event.preventDefault(), options);
    window.addEventListener('drop', handleDrop, options);
    return () => controller.abort();
  },
};
