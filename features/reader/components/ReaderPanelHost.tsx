import { useEffect } from 'react';

import { closePanel, useReaderPanel } from '../services/panels';
import { ContentsSheet } from './ContentsSheet';
import { ExternalLinkDialog } from './ExternalLinkDialog';
import { FootnoteSheet } from './FootnoteSheet';
import { GoToPageDialog } from './GoToPageDialog';
import { ImageViewer } from './ImageViewer';

export function ReaderPanelHost() {
  const panel = useReaderPanel((state) => state.panel);
  useEffect(() => closePanel, []);
  switch (panel?.type) {
    case 'goToPage':
      return <GoToPageDialog onClose={closePanel} />;
    case 'pageGrid':
      return <ContentsSheet initialView="pages" onClose={closePanel} />;
    case 'externalLink':
      return <ExternalLinkDialog url={panel.url} onClose={closePanel} />;
    case 'footnote':
      return <FootnoteSheet text={panel.text} position={panel.position} onClose={closePanel} />;
    case 'image':
      return <ImageViewer uri={panel.uri} description={panel.description} onClose={closePanel} />;
    default:
      return null;
  }
}
