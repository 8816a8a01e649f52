/** Resolves when this is the only tab running the app, because an OPFS database allows one connection. */
export function acquireTabLock(): Promise<void> {
  const notice = document.createElement('p');
  notice.textContent = 'Leafkeep is open in another tab. Close that tab to continue here.';
  notice.style.cssText = 'position: fixed; inset: 40% 24px auto; text-align: center; font: 16px system-ui';
  const noticeTimeout = setTimeout(() => document.body.append(notice), 1000);
  return new Promise((resolve) => {
    void navigator.locks.request('leafkeep', () => {
      clearTimeout(noticeTimeout);
      notice.remove();
      resolve();
      // The lock is held until the tab closes.
      return new Promise(() => undefined);
    });
  });
}
