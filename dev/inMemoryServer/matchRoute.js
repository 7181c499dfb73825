/** Returns `{ route, params }`. A literal segment wins over a parameter: /timesheets/export over /timesheets/:id. */
export function matchRoute(routes, { method, path }) {
  const [match] = routes
    .filter((route) => route.method === method)
    .map((route) => ({ route, params: matchPath(route.path, path) }))
    .filter(({ params }) => params !== null)
    .sort((a, b) => Object.keys(a.params).length - Object.keys(b.params).length);
  if (!match) {
    throw new Error(`The in-memory server has no route for method=${method} path=${path}`);
  }
  return match;
}

function matchPath(pattern, path) {
  const match = new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(path);
  return match && { ...match.groups };
}
