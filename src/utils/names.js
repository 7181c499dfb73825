export function getFirstName(name) {
  return name.split(' ')[0];
}
