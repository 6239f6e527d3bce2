import { type ServerEvent, SOCKET_PATH } from '@hoopbell/domain';
import axios from 'axios';
import type { Ports } from '../ports';

/** The two ways to reach a HoopBell server. */
export const serverAt = (url: string): Pick<Ports, 'http' | 'openSocket'> => ({
  http: axios.create({ baseURL: url }),
  openSocket({ onOpen, onEvent, onClose }) {
    const socket = new WebSocket(
      url.replace(/^http/, 'ws').replace(/\/$/, '') + SOCKET_PATH,
    );
    socket.onopen = onOpen;
    socket.onmessage = ({ data }) =>
      onEvent(JSON.parse(String(data)) as ServerEvent);
    socket.onclose = onClose;
    return {
      send(event) {
        // The server closes a socket when its account's standing changes, a moment before `onClose` says so.
        if (socket.readyState === WebSocket.OPEN)
          socket.send(JSON.stringify(event));
      },
      close: () => socket.close(),
    };
  },
});
