// With no glyph server, maplibre draws labels in the browser's own fonts.
export const LABEL_FONT = [
  'Roboto Medium',
  'Roboto',
  'Helvetica Neue',
  'Segoe UI',
  'sans-serif',
];
