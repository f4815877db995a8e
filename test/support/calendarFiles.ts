let lastUid = 0;

/** A component from its lines. It gets a UID and a title unless it has them. */
const entry =
  (name) =>
  (...lines) => {
    const lacks = (line) => !lines.some((given) => given.startsWith(line.split(':')[0]));
    const usual = [`UID:uid-${++lastUid}`, 'SUMMARY:Choir'].filter(lacks);
    return [`BEGIN:${name}`, ...usual, ...lines, `END:${name}`].join('\r\n');
  };

export const event = entry('VEVENT');
export const todo = entry('VTODO');
export const alarm = (...lines) => ['BEGIN:VALARM', ...lines, 'END:VALARM'].join('\r\n');
export const calendar = (...parts) =>
  ['BEGIN:VCALENDAR', 'VERSION:2.0', ...parts, 'END:VCALENDAR', ''].join('\r\n');

/** A zone as Outlook defines it. Each half of the year is `[offset, clock time, rule]`. */
export function zone(name, winter, summer) {
  const half = (kind, [to, clock, rule], [from]) => [
    `BEGIN:${kind}`,
    `DTSTART:16010101T${clock}00`,
    `TZOFFSETFROM:${from}`,
    `TZOFFSETTO:${to}`,
    `RRULE:FREQ=YEARLY;${rule}`,
    `END:${kind}`,
  ];
  return [
    'BEGIN:VTIMEZONE',
    `TZID:${name}`,
    ...half('STANDARD', winter, summer),
    ...half('DAYLIGHT', summer, winter),
    'END:VTIMEZONE',
  ].join('\r\n');
}
