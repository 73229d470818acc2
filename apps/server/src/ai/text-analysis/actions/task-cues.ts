import { createWordSet } from '@earmark/contract/retrieval-terms';

import { createAlternation, createCuePattern } from '../statements/vocabulary';

export type TaskOwner = 'speaker' | 'addressee' | 'subject' | 'nobody';

interface TaskTrigger {
  /** Ends just before the task's verb. */
  pattern: RegExp;
  owner: TaskOwner;
  /** How strongly the phrase alone signals a task. */
  strength: number;
}

function createTrigger(owner: TaskOwner, strength: number, phraseList: string): TaskTrigger {
  return { pattern: new RegExp(`(?<=^| )${createAlternation(phraseList)} `), owner, strength };
}

const ADVERB = '(?: (?:also|still|just|really|all|both|definitely|probably|then|do))?';
const FUTURE = `(?:'ll|${ADVERB} will| shall|(?:'m|'re| am| are)${ADVERB} (?:going|planning) to| plan to| promise to)`;
const OBLIGATION = `(?:${ADVERB} (?:need to|have to|must|got to)|(?:'ve| have)${ADVERB} got to)`;

/** The first trigger in a clause applies; of two at the same word, the one listed first. */
export const TASK_TRIGGERS = [
  createTrigger(
    'nobody',
    4,
    `remind (?:me|myself|us) to, ^remember to, (?:don't|do not) forget to, ^(?:to-?do|reminder)(?: to)?,
     (?:action items?|next steps?|homework|assignment)(?: for \\S+(?: week)?)? (?:is|are|will be) to,
     ^action items?, ^need to`,
  ),
  createTrigger('speaker', 2, `i${FUTURE}, i${OBLIGATION}`),
  createTrigger('speaker', 1, `i${ADVERB} should`),
  createTrigger('speaker', 0.5, 'i can, let me'),
  createTrigger(
    'nobody',
    1.5,
    `(?:we|someone|somebody|everyone|everybody)${OBLIGATION}, (?:some|every)(?:one|body) (?:needs to|has to|should)`,
  ),
  createTrigger('nobody', 1, `we${FUTURE}, we${ADVERB} should, let's, we ought to`),
  createTrigger(
    'addressee',
    2,
    `(?:can|could|would|will) you, (?:i|we)(?:'d like| would like| want| need|(?:'ll| will)?${ADVERB} ask) (?:you|everyone|everybody)(?: all)? to,
     (?:make|be) sure (?:to|(?:that )?you), please, if you (?:could|can)`,
  ),
  createTrigger('addressee', 0.5, `you${FUTURE}, you${OBLIGATION}, you${ADVERB} should`),
  createTrigger(
    'subject',
    2,
    `will, (?:is|are) going to, needs? to, ha(?:s|ve) to, should, (?:agreed|promised|offered|volunteered) to`,
  ),
];

/** Words between a trigger and the task's verb. */
export const TASK_PADDING_PATTERN = new RegExp(
  `^(?:${createAlternation(`
    just, also, please, probably, maybe, perhaps, definitely, certainly, really, then, now, first,
    quickly, still, all, both, try (?:to|and), go (?:ahead )?and, have to, need to, be able to,
    remember to, make sure to
  `)} )+`,
);

/** Verbs of work that is done away from the conversation. */
export const TASK_VERBS = createWordSet(`
  analyse analyze apply approve archive arrange ask assign attend audit book bring build buy call
  cancel chase check circulate clean collect compare compile complete confirm contact coordinate
  create deliver deploy distribute document download draft drop e-mail edit email escalate evaluate
  figure file fill finalise finalize find finish fix follow forward gather hand hire implement inform
  install interview investigate invite invoice mail measure meet merge message migrate notify order
  organise organize pack pay phone ping plan post practice practise prepare print prototype publish
  reach read record register remind renew repair reply report request rerun reschedule research
  reserve return review revise rewrite run schedule send set share ship sign sketch study submit
  test text update upload verify visit work write
`);

/** Phrasal verbs that describe such work, though their first word alone does not. */
export const TASK_PHRASE_PATTERN = new RegExp(
  `^${createAlternation(`
    look (?:into|up|over|for), (?:talk|speak) (?:to|with), get (?:back|in touch|a quote), pick (?:\\S+ )?up,
    put together, come up with, take (?:care of|a look), let \\S+ know, sort out, think about, make sure
  `)}\\b`,
);

/** States, predictions and the conduct of the conversation itself. */
export const NON_TASK_PATTERN = new RegExp(
  `^${createAlternation(`
    be(?! in touch| responsible| in charge), have(?! a look| (?:an?|another) (?:\\S+ )?(?:meeting|call|discussion)|.* (?:ready|done)),
    need, want, like, love, know, see(?! if| whether| about), say, mean, guess, think(?! about| of), believe,
    agree, assume, suppose, imagine, hope, feel, hear, understand, notice, remember, forget, admit,
    bet, seem, become, happen, cost, depend, end up, lose, wait, stop, continue, note, realize,
    mention, skip, thank, welcome, repeat, introduce, explain, describe, elaborate, interrupt, excuse,
    (?:show|tell|ask|give|take|walk) you, tell (?:me|us), talk(?! to| with), speak(?! to| with),
    (?:start|begin)(?: off| out)?(?: with| by|$), kick off, move on, get (?:started|going|to|into|there),
    go (?:on|ahead|back|with|for|into|first), come(?! up with), look like, wrap up, find that, call it,
    (?:close|end|open|start|finish) (?:the|this) meeting, hand over to, take (?:\\S+ ){1,2}(?:minutes|hours|days|weeks|months)
  `)}\\b`,
);

export const DEADLINE_PATTERN = createCuePattern(`
  (?:mon|tues|wednes|thurs|fri|satur|sun)day, tomorrow, tonight, (?:by|later) today, today$, asap,
  as soon as possible, (?:next|this) (?:week|weekend|month|sprint), this (?:afternoon|evening),
  next (?:time|meeting|class), (?:after|before) (?:the|this|our) (?:meeting|call), (?:after|before) lunch,
  end of (?:the )?(?:day|week|month|quarter), (?:with)?in (?:\\S+ ){1,3}(?:days|weeks?), in the meantime,
  by (?:noon|the \\d+\\w\\w), (?:by|on|before|due) (?:\\S+ ){0,3}(?:january|february|march|april|may|june|july|august|september|october|november|december)
`);
