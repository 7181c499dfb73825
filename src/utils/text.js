/** Counts Unicode code points, as the server's length limits do. `text.length` counts an emoji twice. */
export function countCodePoints(text) {
  return Array.from(text).length;
}

/** Returns the first letters of the first and last words of `name`. */
export function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Formats a count with its noun: "1 shift", "1,200 shifts". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en-AU')} ${count === 1 ? singular : plural}`;
}

function normaliseSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** Reports whether `text` holds every word of `searchText`, ignoring case, accents and apostrophes. */
export function matchesSearch(text, searchText) {
  const normalisedText = normaliseSearchText(text);
  return normaliseSearchText(searchText)
    .split(/\s+/)
    .every((word) => normalisedText.includes(word));
}
