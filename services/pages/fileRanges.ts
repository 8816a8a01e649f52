import { STAGING_ROOT } from '@/books/storageLayout';
import { getAdapter } from '@/services/device';
import type { RpcHandlers } from '@/utils/rpc';
import type { fileRangeMethods } from '@/webview/shared/protocol';

export const fileRangeHandlers: RpcHandlers<typeof fileRangeMethods> = {
  async createRangeFile({ path, offset, length }) {
    const rangePath = `${STAGING_ROOT}/${getAdapter('random').createUuid()}.range`;
    await getAdapter('files').copyRange(path, rangePath, offset, length);
    return rangePath;
  },
  deleteRangeFile: (rangePath) => getAdapter('files').deletePath(rangePath),
};
