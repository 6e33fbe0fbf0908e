/** Mixes a #rrggbb colour with white, so that it reads on a dark ground. */
export const lighten = (color, share = 0.55) =>
  color.replace(/\w\w/g, hex => {
    const channel = parseInt(hex, 16);
    return Math.round(channel + (255 - channel) * share)
      .toString(16)
      .padStart(2, '0');
  });
