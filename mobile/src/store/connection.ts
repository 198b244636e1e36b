import { create } from 'zustand';

interface Connection {
  /** Whether the school's server answers. */
  online: boolean;
  /** The server's clock less the phone's. */
  clockOffsetMs: number;
}

export const useConnection = create<Connection>(() => ({
  online: true,
  clockOffsetMs: 0,
}));

export const useOnline = (): boolean => useConnection(state => state.online);

export const isOnline = (): boolean => useConnection.getState().online;

export function setOnline(online: boolean): void {
  if (online !== isOnline()) {
    useConnection.setState({ online });
  }
}

export const serverNow = (): number =>
  Date.now() + useConnection.getState().clockOffsetMs;
