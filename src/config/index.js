// Empty means the page's own server, which is right for the browser build.
export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? '';
export const MAPBOX_TOKEN = process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? '';
