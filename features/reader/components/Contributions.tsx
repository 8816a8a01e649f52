import { listContributions } from '@/services/features';

export function BarItems({ extensionPoint }: { extensionPoint: 'readerTopBarItems' | 'readerToolbarItems' }) {
  return listContributions(extensionPoint)
    .sort((first, second) => first.order - second.order)
    .map(({ Component }, index) => <Component key={index} />);
}

export function ContributedViews({
  extensionPoint,
}: {
  extensionPoint: 'readerOverlays' | 'readerDockedBars';
}) {
  return listContributions(extensionPoint).map((Component, index) => <Component key={index} />);
}
