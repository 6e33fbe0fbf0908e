export function placeAddress({ street, city, state, zip }) {
  // Every place has a state, which alone is no address.
  if (!street && !city && !zip) return '';
  return [street, city, [state, zip].filter(Boolean).join(' ')]
    .filter(Boolean)
    .join(', ');
}

export const readablePhone = phone =>
  phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');

export const readableWebsite = url =>
  url.replace(/^https?:\/\/(www\.)?/, '').replace(/[/?#].*$/, '');
