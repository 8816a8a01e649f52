import { networkInterfacesModule } from '@/modules/network-interfaces';
import type { LocalAddresses } from '@/services/device/nearby';

export const localAddresses: LocalAddresses = {
  listAddresses: () => networkInterfacesModule.listIpv4Addresses(),
};
