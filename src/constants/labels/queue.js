/** Tag props for each status of an unsent queue entry. */
export const SEND_STATUS_DISPLAY = {
  waiting: { label: 'Waiting to send', icon: 'cloud-upload-outline', tone: 'warning' },
  rejected: { label: 'Not recorded', icon: 'alert-circle-outline', tone: 'danger' },
};
