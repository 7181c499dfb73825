import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

const ENTRIES_PER_PAGE = 2;
const STYLE = `
  body { margin: 0; font: 600 22px sans-serif; }
  section { display: grid; gap: 16px; width: max-content; padding: 16px; background: #ccd3de; }
  figure { margin: 0; }
  img { margin: 6px 10px 0 0; vertical-align: top; }
`;

/** Writes `directory`/index.html with every picture, and its pages as `directory`-1.png and so on. */
export async function writeContactSheet(browser, { directory, names, variants }) {
  const figures = names.map((name) => {
    const images = variants.map(
      (variant) => `<img src="${encodeURIComponent(name)}.${variant}.png" alt="${variant}">`,
    );
    return `<figure><figcaption>${name}</figcaption>${images.join('')}</figure>`;
  });
  const sections = [];
  for (let index = 0; index < figures.length; index += ENTRIES_PER_PAGE) {
    sections.push(`<section>${figures.slice(index, index + ENTRIES_PER_PAGE).join('')}</section>`);
  }
  const htmlPath = path.join(directory, 'index.html');
  await mkdir(directory, { recursive: true });
  await writeFile(
    htmlPath,
    `<!doctype html><meta charset="utf-8"><style>${STYLE}</style>${sections.join('')}`,
  );

  const page = await browser.newPage();
  await page.goto(pathToFileURL(htmlPath).href);
  for (const [index, section] of (await page.locator('section').all()).entries()) {
    await section.screenshot({ path: `${directory}-${index + 1}.png` });
  }
  await page.close();
}
