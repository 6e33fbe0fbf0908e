import { showToast } from '../../../components';
import { locateDevice } from './locateDevice';

// A page can neither open the browser's settings nor ask twice.
async function askOrExplain() {
  if (await locateDevice()) return;
  showToast({
    title: 'Location is blocked',
    message: 'Allow it in this site’s settings, beside the address bar.',
  });
}

export const allowLocationAction = () => ({
  label: 'Enable location',
  onPress: askOrExplain,
});
