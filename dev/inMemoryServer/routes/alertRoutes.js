const PAGE_SIZE = 30;

function listOwnAlerts({ getRecords, user }) {
  return getRecords('alerts')
    .filter(({ userId }) => userId === user.id)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

function countUnreadAlerts(context) {
  return listOwnAlerts(context).filter(({ read }) => !read).length;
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
        unreadCount: countUnreadAlerts(context),
      };
    },
  },
  {
    method: 'POST',
    path: '/alerts/read',
    handle(context) {
      const { ids } = context.body;
      for (const alert of listOwnAlerts(context)) {
        alert.read ||= !ids || ids.includes(alert.id);
      }
      return { unreadCount: countUnreadAlerts(context) };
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
