/** The server itself serves the web build. */
export const serverAddress: string | null = window.location.origin;
