const HEADLINE_PATTERN = /^(.{1,60}?):\s+(.+)$/;

/** Splits `text` into one alert for each line. Text before a line's colon is that alert's title. */
export function parseSafetyAlerts(text) {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .map((line) => {
      const match = HEADLINE_PATTERN.exec(line);
      return match ? { title: match[1], message: match[2] } : { title: line };
    });
}
