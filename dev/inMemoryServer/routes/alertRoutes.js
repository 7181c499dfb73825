const PAGE_SIZE = 30;

function listOwnAlerts({ getRecords, user }) {
  return getRecords('alerts')
    .filter(({ userId }) => userId === user.id)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

export const alertRoutes = [
  {
    method: 'GET',
    path: '/alerts',
    handle(context) {
      const alerts = listOwnAlerts(context);
      const startIndex = Number(context.query.cursor ?? 0);
      const endIndex = startIndex + PAGE_SIZE;
      return {
        items: alerts.slice(startIndex, endIndex),
        nextCursor: endIndex < alerts.length ? String(endIndex) : null,
        unreadCount: alerts.filter(({ read }) => !read).length,
      };
    },
  },
  {
    method: 'POST',
    path: '/alerts/read',
    status: 204,
    handle(context) {
      const { ids } = context.body;
      for (const alert of listOwnAlerts(context)) {
        alert.read ||= !ids || ids.includes(alert.id);
      }
    },
  },
  {
    method: 'PUT',
    path: '/me/push-token',
    status: 204,
    handle({ user, body }) {
      user.pushToken = body.pushToken;
    },
  },
];
