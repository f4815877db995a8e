import { DRUG, NUMBER, SPAN_UNIT, WEEKDAY } from './vocabulary';

// Drops, tablets and units are also deliveries, computers and flats. The rest of a line tells which.

const BODY_OR_AILMENT =
  /\b(?:eyes?|ears?|nose|nostrils?|nasal|tongue|mouth|throat|skin|scalp|stomach|tummy|belly|abdomen|thigh|pain|(?:head|back|tooth|ear)?aches?|migraines?|cough|(?:hay)?fever|allerg(?:y|ies)|asthma|nausea|sickness|heartburn|infection|rash|blood (?:pressure|sugar))\b/;

const HANDLING =
  /^(?:add|pour|stir|whisk|bake|fry|freeze|brew|wipe|reset|restart|reboot|configure|test|repair|replace|unbox|unpack|load|unload|label|wrap|recycle|hand|inspect|view|rent|sew|iron|paint|merge|push|assemble|mark|teach|plan|print|leave|lock|store|stack|carry|fetch|shift|image|sync|scan|list|hire|quote|build|fit|mount|swap|bin|weigh|melt|boil) /;

const ARTICLE = '(?:the|an?|my|his|her|their|our|each|every|both)';
const WHEN = `(?:\\d+\\w*|${NUMBER}|half|${WEEKDAY}|${SPAN_UNIT}|morning|afternoon|evening|night|noon|bed|(?:bed|meal|lunch|tea|same )?time|breakfast|lunch|dinner|supper|meal|waking|rising|getting up|going|start of|stop|ease|settle|relieve|rinse|sleep|once|most|least|total|exceed|take|be taken|help|prevent|treat)`;
const HOW =
  '(?:food|water|juice|milk|tea|drink|yogh?urt|glass|spoon|syringe|pen|spacer|nebuli[sz]er|box|pack|packet|bottle|arm|leg|knee|hip|shoulder|chest|heart|cold|flu|side)';
const WHO =
  '(?:m[ou]m|dad|gran(?:ny|dma|dad|dpa)?|baby|son|daughter|wife|husband|dog|puppy|cat|kitten|horse)';
/** A place or a purpose, as opposed to when, how or by whom a dose is taken. */
const ELSEWHERE = new RegExp(
  String.raw`(?:^| )(?:at|in|into|on|onto|to|for|from|near|around|across|down) (?!(?:${ARTICLE} )?(?:${WHEN}|(?:\w+ )?(?:${HOW}|${WHO}))s?\b)`,
);
/** "For Mia", "for gout", "give … to Mia" and "at work" could be said of any dose. */
const OF_A_PATIENT =
  /\bfor (?:(?:my|his|her) .*|\w+(?=$|,| (?:at|with|before|after|as|if|when) ))|(?<=^give .*)\bto \w+$|\bat (?:home|work|school|nursery)\b/g;
/**
 * How directions begin. A missed medicine costs more than a false one, so unknown words before a
 * figure are taken for a name. "Take 2 tablets to the shop" is an errand.
 */
const DIRECTED = new RegExp(
  [
    String.raw`^(?:(?:give|take) (?:${ARTICLE} )?)?(?:(?!(?:take|give|apply|${ARTICLE}) )[a-z-]+ ){1,3}\d`,
    String.raw`^take (?:${NUMBER}|half a|${ARTICLE}) ?(?:tablet|capsule|puff|ml|drop)s?\b(?!(?: back| in| over)? (?:in)?to )`,
    String.raw`^(?:1|one|half a) (?:tablet|capsule|puff)\b`,
  ].join('|'),
);

export function namesBodyOrAilment(words: string): boolean {
  return BODY_OR_AILMENT.test(words);
}

/** True of "2 drops at the depot" and "wipe 3 tablets". Nothing in them is medical but the unit. */
export function countsOtherThings(words: string): boolean {
  if (DRUG.test(words) || namesBodyOrAilment(words)) return false;
  if (HANDLING.test(words)) return true;
  return !DIRECTED.test(words) && ELSEWHERE.test(words.replace(OF_A_PATIENT, ''));
}
