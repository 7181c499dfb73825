export function createFakeReminders() {
  let scheduledReminders = [];

  return {
    getScheduledReminders: () => scheduledReminders,
    async replaceAll(userId, reminders) {
      scheduledReminders = reminders;
    },
    async cancelAll() {
      scheduledReminders = [];
    },
  };
}
