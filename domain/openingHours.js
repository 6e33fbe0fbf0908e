const WORDS = {
  Mo: 'Mon',
  Tu: 'Tue',
  We: 'Wed',
  Th: 'Thu',
  Fr: 'Fri',
  Sa: 'Sat',
  Su: 'Sun',
  PH: 'Holidays',
  SH: 'School holidays',
  off: 'Closed',
  closed: 'Closed',
};
const WORD = new RegExp(`\\b(${Object.keys(WORDS).join('|')})\\b`, 'g');
const RULE_BREAK = /\s*(?:;|\|\||(?<=:\d\d\+?|off|closed)\s*,(?=\s*[A-Z]))\s*/;
const START_OF_TIMES = /\b(?:\d?\d:\d\d|off\b|closed\b|sunrise|sunset|24\/7)|"/;

function spellTime(_, hourText, minutes) {
  const hour = Number(hourText) % 24;
  if (minutes === '00' && hour % 12 === 0) return hour ? 'noon' : 'midnight';
  const clock = `${hour % 12 || 12}${minutes === '00' ? '' : `:${minutes}`}`;
  return `${clock}\u00a0${hour < 12 ? 'AM' : 'PM'}`;
}

const spellWords = text =>
  text
    .replace(WORD, word => WORDS[word])
    .replace(/\s*,\s*/g, ', ')
    .replace(/"/g, '')
    .trim();

const spellDays = days =>
  spellWords(days)
    .replace(/\s*-\s*/g, '–')
    .replace(/:$/, '')
    .replace('Mon–Sun', 'Every day');

const spellTimes = times =>
  spellWords(times)
    .replace(/24\/7|00:00\s*-\s*24:00/g, 'Open 24 hours')
    .replace(/(:\d\d|sunrise)\s*-\s*/g, '$1 – ')
    .replace(/(:\d\d)\+/g, '$1 until late')
    .replace(/\b(\d?\d):(\d\d)/g, spellTime);

/**
 * OpenStreetMap's opening_hours as `{ days, times }` lines. Rules are reworded
 * in their own order, never evaluated, so an odd one still shows what it said.
 */
export function readableHours(openingHours) {
  const rules = openingHours.split(RULE_BREAK).filter(Boolean);
  return rules.map(rule => {
    const start = Math.max(0, rule.search(START_OF_TIMES));
    const isDaily = rules.length === 1 && /^(\d?\d:\d\d|24\/7)/.test(rule);
    return {
      days: isDaily ? 'Every day' : spellDays(rule.slice(0, start)),
      times: spellTimes(rule.slice(start)),
    };
  });
}
