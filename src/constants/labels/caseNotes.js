export const CASE_NOTE_CATEGORY_DISPLAY = {
  interaction: { label: 'Interaction', icon: 'message-text-outline', tone: 'active' },
  milestone: { label: 'Milestone', icon: 'star-outline', tone: 'success' },
  health: { label: 'Health', icon: 'heart-pulse', tone: 'info' },
  other: { label: 'Other', icon: 'note-text-outline', tone: 'neutral' },
};

export const CASE_NOTE_CATEGORY_OPTIONS = Object.entries(CASE_NOTE_CATEGORY_DISPLAY).map(
  ([value, display]) => ({ value, ...display }),
);
