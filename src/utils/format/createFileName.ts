const NON_ALPHANUMERIC = /[^\p{L}\p{N}]+/u; // "/../" in "my/../rig"

function formatLocalTimestamp(date: Date): string {
  const [month, day, ...time] = [
    date.getMonth() + 1,
    date.getDate(),
    date.getHours(),
    date.getMinutes(),
    date.getSeconds(),
  ].map((value) => String(value).padStart(2, '0'));
  return `${date.getFullYear()}-${month}-${day}-${time.join('')}`;
}

/** Returns a name such as "rigfolio-Desk-PC-2027-01-08-182005.json". Only letters and digits of `label` remain. */
export function createFileName(label: string, date: Date, extension: 'json' | 'png'): string {
  const words = label.split(NON_ALPHANUMERIC).filter(Boolean);
  return `${['rigfolio', ...words, formatLocalTimestamp(date)].join('-')}.${extension}`;
}
