import { useSnackbar } from '../components/Snackbar';
import { useServices } from '../contexts/ServicesContext';

/** Returns a function that opens the dialler with a phone number, or says that the device has none. */
export function usePhoneCall() {
  const { links } = useServices();
  const showSnackbar = useSnackbar();

  return async function callPhone(phoneNumber) {
    if (!(await links.callPhone(phoneNumber))) {
      showSnackbar(`This device can’t make calls. The number is ${phoneNumber}.`);
    }
  };
}
