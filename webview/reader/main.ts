import '@/utils/configureZod';

import { connectToHost } from '@/webview/shared/bridge';

import { createReaderHandlers } from './handlers';
import { readerHostMethods, readerMethods } from './protocol';
import readerCss from './reader.css';

document.head.append(Object.assign(document.createElement('style'), { textContent: readerCss }));
connectToHost(readerMethods, readerHostMethods, createReaderHandlers);
