import openApi from '../../../server/openapi.json';
import { routes } from '../routes';

/** Parameter names differ between the two servers, so each is written as `*`. */
function formatRoute({ method, path }) {
  return `${method.toUpperCase()} ${path.replace(/:\w+|\{\w+\}/g, '*')}`;
}

function listOpenApiRoutes() {
  return Object.entries(openApi.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => ({ method, path })),
  );
}

test('has the same routes as openapi.json', () => {
  expect(routes.map(formatRoute).sort()).toEqual(listOpenApiRoutes().map(formatRoute).sort());
});
