import { isPrescribed } from './doses';
import type { Meaning } from './meaning';
import { simplify } from './title';
import { ERRAND, MEDICINE } from './vocabulary';

const APPOINTMENT = /\b(?:appointment|appt)\b/;
const PRACTITIONER =
  /\b(?:dentist|doctor|dr|gp|physio|optician|therapist|hygienist|vet|haircut|hairdresser|barber|check-?up|(?:eye|blood|hearing) test)\b/;
/** A programme, a brand or paperwork that only has a practitioner in its name. */
const NOT_A_VISIT = new RegExp(
  `^(?:watch|record|stream|listen) |${PRACTITIONER.source}(?:'?s|\\.)? (?:who|no$|strange|zhivago|doo?little|seuss|pepper|martens|of|bills?|invoices?|forms?|letters?|notes?|results?|exercises|homework)\\b`,
);
const MEETING = /^meeting\b|\bmeeting(?: with\b|[\d .]*$)/;
/** The day itself, which passes and is never overdue. A "cake for the birthday" is a thing to do. */
const OCCASION =
  /^(?:(?!(?:for|before|after|about|on|happy|plan|organi[sz]e|sort) )\S+ ){0,4}(?:birthday|bday|anniversary)[.!]?$/;
const MEASURING = /\b(?:bp|blood (?:pressure|sugar)|glucose)\b/;
const PRACTICE =
  /^(?:go (?:for a |to the )?|do )?(?:meditat(?:e|ion)|stretch|exercise|work ?out|gym|yoga|run|jog|walk|swim|read|journal|floss|practi[cs]e|study)\b/;
const VICE =
  '(?:smoking|vaping|drinking|snacking|gambling|swearing|(?:doom)?scrolling|cigarettes|alcohol|sugar|sweets|caffeine|coffee|junk food|fast food|biscuits|chocolate|soda|social media|biting (?:my )?nails)';
const GIVING_UP = new RegExp(
  `^(?:(?:quit|give up|stop|avoid|no) ${VICE}$|(?:quit|give up|stop) (?=\\w+ing )${VICE} |(?:quit|give up) \\w+ing$)`,
);

function namesAppointment(words: string): boolean {
  return APPOINTMENT.test(words) || (PRACTITIONER.test(words) && !NOT_A_VISIT.test(words));
}

/** Whether words name a visit or a meeting, beside which "10.30" is a time and not a price. */
export function expectsTime(text: string): boolean {
  const words = simplify(text).trim();
  return !ERRAND.test(words) && (namesAppointment(words) || MEETING.test(words));
}

export function namesAvoidance(title: string): boolean {
  return GIVING_UP.test(
    simplify(title)
      .trim()
      .replace(/[.!]+$/, ''),
  );
}

/** The type that a person would take a title and its schedule for, when no word names one. */
export function guessType(title: string, meaning: Meaning): Meaning {
  const { type, day, repeat, onlyOn, until, span, count, undated } = meaning;
  const words = simplify(title).trim();
  const times = meaning.times ?? meaning.roughTimes;
  if (undated || times?.[1] || ERRAND.test(words)) return {};
  if ((!type || type === 'event') && namesAppointment(words)) {
    if (times) return { type: 'appointment' };
    if (day && APPOINTMENT.test(words)) return { type: 'appointment', times: [] };
  }
  if (type) return {};
  if (times && MEETING.test(words)) return { type: 'event' };
  if (!times && (day ?? repeat) && OCCASION.test(words)) return { type: 'event', times: [] };
  if (!times && namesAvoidance(words)) return { type: 'habit' };
  if (isPrescribed(words, !!times)) return { type: 'reminder' };
  if (!repeat) return {};
  if (MEDICINE.test(words) || MEASURING.test(words)) return { type: 'reminder' };
  const goesOn = !(until ?? span ?? count);
  const isHabit = PRACTICE.test(words)
    ? repeat.kind !== 'monthly'
    : repeat.kind === 'daily' && !onlyOn;
  return goesOn && isHabit ? { type: 'habit' } : {};
}
