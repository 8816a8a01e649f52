import { useDeferredValue } from 'react';

import { listContributions } from '@/services/features';

export function BarItems({ extensionPoint }: { extensionPoint: 'readerTopBarItems' | 'readerToolbarItems' }) {
  return listContributions(extensionPoint).map(({ Component }, index) => <Component key={index} />);
}

export function ContributedViews({
  extensionPoint,
}: {
  extensionPoint: 'readerOverlays' | 'readerDockedBars';
}) {
  // Mounting in a later, interruptible render keeps these views from delaying the first page.
  const isMounted = useDeferredValue(true, false);
  if (!isMounted) return null;
  return listContributions(extensionPoint).map((Component, index) => <Component key={index} />);
}
