/** Thrown by a route to answer with the API's error body. */
export class Refusal extends Error {
  constructor({ status = 409, code, details = {} }) {
    super(`Request refused with code=${code}`);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export function buildPage(items) {
  return { items, nextCursor: null };
}
