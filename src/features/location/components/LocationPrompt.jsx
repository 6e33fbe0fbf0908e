import { useSelector } from 'react-redux';
import { Notice } from '../../../components';
import { allowLocationAction } from '../api/allowLocation';
import { locateDevice } from '../api/locateDevice';

const PROBLEMS = {
  searching: 'Finding your location…',
  approximate: 'Your location is approximate, so distances are too.',
  denied: 'Location is off.',
  blocked: 'Location is blocked for this app.',
  unavailable: 'Your location could not be found.',
};

function remedyFor(status) {
  if (status === 'unavailable')
    return { label: 'Try again', onPress: () => locateDevice() };
  return ['denied', 'blocked'].includes(status)
    ? allowLocationAction(status)
    : undefined;
}

/** Says what is wrong with the location, if anything, and offers the remedy. */
export function LocationPrompt({ withoutLocation, ...props }) {
  const { status, position } = useSelector(state => state.location);
  if (status === 'precise') return null;
  return (
    <Notice
      icon="location-arrow"
      tone="warning"
      message={[PROBLEMS[status], !position && withoutLocation]
        .filter(Boolean)
        .join(' ')}
      action={remedyFor(status)}
      {...props}
    />
  );
}
