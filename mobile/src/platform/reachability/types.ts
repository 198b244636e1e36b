export interface ServerWatch {
  /** Probes now, ahead of the usual interval. */
  recheck(): void;
  stop(): void;
}

export type WatchServer = (
  healthUrl: string,
  report: (reachable: boolean) => void,
) => ServerWatch;
