declare const location: { origin: string };

/** The server that served this page. */
export const serverUrl: string = location.origin;
