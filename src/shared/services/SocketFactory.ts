export interface SocketOptions {
  url: string;
  token: string;
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Also called when the connection cannot be opened. */
  onClose: (code: number | undefined) => void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export type SocketFactory = (options: SocketOptions) => Socket;
