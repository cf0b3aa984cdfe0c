export const METRO_PORT = 8081;
export const PREVIEW_PORT = 5173;
