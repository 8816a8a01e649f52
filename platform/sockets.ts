import TcpSocket from 'react-native-tcp-socket';

import { createNetSockets } from './netSockets';

const ALL_INTERFACES = '0.0.0.0';

export const sockets = createNetSockets((onSocket) => TcpSocket.createServer(onSocket), ALL_INTERFACES);
