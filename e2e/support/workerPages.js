/** Returns the button whose whole accessible name is `name`, so "Clock in" does not match "Clock in opens". */
export function getExactButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function openFeaturedShift(page) {
  return page.getByRole('button', { name: /^(Next|Current) shift/ }).click();
}
