/** The wording, icon and colours of each kind of clock event. `gradient` is a key of the theme's gradients. */
export const CLOCK_KIND_DISPLAY = {
  in: {
    action: 'Clock in',
    result: 'Clocked in',
    noun: 'Clock-in',
    icon: 'login',
    gradient: 'clockIn',
    tone: 'primary',
  },
  out: {
    action: 'Clock out',
    result: 'Clocked out',
    noun: 'Clock-out',
    icon: 'logout',
    gradient: 'clockOut',
    tone: 'danger',
  },
};
