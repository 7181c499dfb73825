import { Button } from '..';
import { usePhoneCall } from '../../hooks/usePhoneCall';

/** Opens the dialler with 000. Takes Button's props. */
export function CallEmergencyButton(buttonProps) {
  const callPhone = usePhoneCall();
  return (
    <Button tone="danger" icon="phone" label="Call 000" onPress={() => callPhone('000')} {...buttonProps} />
  );
}
