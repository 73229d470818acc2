import { createWordSet } from '@earmark/contract/retrieval-terms';

import { matchDate } from '../statements/date-phrases';
import { joinNormalForms, type Word } from '../statements/statement';
import { createAlternation, createCuePattern, MONTH_WORDS } from '../statements/vocabulary';

export const RESPONSIBILITY = '(?:in charge of|responsible for|taking care of|handling)';

/** Words between a trigger and the task's verb. */
export const TASK_PADDING_PATTERN = new RegExp(
  `^(?:${createAlternation(`
    just, also, please, probably, maybe, perhaps, definitely, certainly, really, then, now, first,
    quickly, still, all, both, try (?:to|and), go (?:ahead )?and, have to, need to, be able to,
    remember to, make sure to, do is(?: just)?(?: to)?
  `)} )+`,
);

/** "The report is due on Monday", "The count has to be finished by Friday" */
export const PASSIVE_TASK_PATTERN = createCuePattern(`
  (?:is|are) due(?! to), (?:(?:ha(?:s|ve)|needs?) to|must) be (?:\\w+ed|done|sent|paid|ready|written),
  needs (?!\\w*thing)\\w+ing
`);

/** Verbs of work that is done away from the conversation. */
const TASK_VERBS = createWordSet(`
  analyse analyze apply approve archive arrange ask assign attend audit book bring build buy call
  cancel chase check circulate clean collect compare compile complete confirm contact coordinate
  create deliver deploy distribute document download draft e-mail edit email escalate evaluate
  figure file fill finalise finalize find finish fix follow forward gather hand handle hire implement inform
  install interview investigate invite invoice mail measure meet merge message migrate notify order
  organise organize pack pay phone ping plan post practice practise prepare print prototype publish pull reach read record register remind renew repair reply report request rerun reschedule research
  reserve return review revise rewrite run schedule send set share ship sign sketch study submit tell test text train try update upload verify visit work write
`);

/** Phrasal verbs that describe such work, though their first word alone does not. */
const TASK_PHRASE_PATTERN = new RegExp(
  `^${createAlternation(`
    look (?:at|into|up|over|for), (?:talk|speak) (?:to|with), get (?:back|in touch|a quote|you), pick (?:\\S+ )?up,
    put together, drop (?:\\S+ )?off, mock up, come up with, take (?:care of|a look), let \\S+ know, sort out, think about, make sure,
    get together, see (?:if|whether)
  `)}\\b`,
);

/** States, predictions and the conduct of the conversation itself. */
export const NON_TASK_PATTERN = new RegExp(
  `^${createAlternation(`
    be(?! in touch), have(?! a look| (?:an?|another) (?:\\S+ )?(?:meeting|call|discussion)|.* (?:ready|done)),
    need, want, like, love, know, see(?! if| whether| about), say, mean, guess, think(?! about| of), believe,
    agree, assume, suppose, imagine, hope, feel, hear, understand, notice, remember, forget, admit,
    wonder, receive, do what, bet, seem, become, happen, cost, depend, end up, lose, wait, stop, continue, note, realize,
    mention, skip, thank, welcome, repeat, introduce(?! \\S+ to), explain, describe, elaborate, interrupt, excuse,
    (?:show|tell|ask|give|keep|take|walk) you, tell (?:me|us), talk(?! to| with), speak(?! to| with),
    (?:start|begin)(?: off| out)?(?: with| by|$), kick off, move on, turn (?:\\S+ ){0,2}over to, finish up, figure that, try (?:do|not), learn, cover(?! for), stand by, work (?:with|on) that, get (?:started|going|to|into|there),
    go (?:to (?:\\S+ )?next|on|ahead|back|with|for|into|first), come(?! up with), look like, make (?:it|that), enjoy, wrap up, write (?:down th(?:is|at)|th(?:is|at) down), (?:start|put) you on, find that, call it,
    (?:call|close|end|open|start|finish) th(?:e|is|at) meeting, hand over to, take (?:\\S+ ){1,2}(?:minutes|hours|days|weeks|months)
  `)}\\b`,
);

/** What is done on the spot is not a task for afterwards. */
export const IMMEDIATE_PATTERN = createCuePattern(`
  (?<!from )now, here, quick(?:ly)?, briefly, (?:during|in) this meeting, in a (?:second|minute|moment)
`);

/** Deadlines that name no day. */
const RELATIVE_DEADLINE_PATTERN = createCuePattern(`
  asap, as soon as possible, next (?:time|meeting|class), (?:after|before) (?:the|this|our) (?:meeting|call),
  (?:after|before) lunch, (?:with)?in (?:\\S+ ){1,3}(?:days|weeks?), in the meantime, by noon,
  (?:by|on|before|due) (?:\\S+ ){0,3}(?:${[...MONTH_WORDS].join('|')})
`);

export function startsWithTaskVerb(words: Word[]): boolean {
  return TASK_VERBS.has(words[0]?.normal ?? '') || TASK_PHRASE_PATTERN.test(joinNormalForms(words));
}

export function hasDeadline(words: Word[]): boolean {
  return matchDate(words) !== undefined || RELATIVE_DEADLINE_PATTERN.test(joinNormalForms(words));
}
