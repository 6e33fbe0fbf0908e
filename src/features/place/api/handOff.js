import { Platform, Share } from 'react-native';

/** The system's map app gets the destination only. */
export const directionsUrl = ({ lat, lon }) =>
  Platform.OS === 'ios'
    ? `maps://?daddr=${lat},${lon}`
    : `geo:${lat},${lon}?q=${lat},${lon}`;

export const shareText = message => Share.share({ message });
