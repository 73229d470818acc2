import { joinNormalForms, type Statement } from '../statements/statement';
import { createCuePattern } from '../statements/vocabulary';

const DEFINITION_PATTERN = createCuePattern(`
  (?:is|are|'s|'re)(?: also| often| sometimes)? (?:called|defined as|known as|termed), refers? to,
  stands for, (?<!(?:which|that|this|it|by|a|the|no|all) )means(?! that| we| you), is short for,
  we (?:call|define), definition of, (?<!(?:that|this|it) )is when,
  (?:is|are) the (?:process|study|amount|rate|ability|measure|ratio|tendency|practice|act|movement|force)
`);

/** "A tensor is a…": a bare or indefinite subject, described by an indefinite noun. */
const COPULA_DEFINITION_TAGS = /^(?:DET )?(?:(?:ADJ|NOUN|PROPN) ){0,2}(?:NOUN|PROPN) AUX DET /;
const COPULA_DEFINITION_PATTERN =
  /^(?!(?:the|this|that|these|those|another|each|every|today|one|first|next|last) )(?:\S+ ){1,4}(?:is|are) (?:an?|the) (?!very|really|good|great|bit|little|lot|same|best|most|only)/;

export function isDefinition({ words, cueText }: Statement): boolean {
  return (
    DEFINITION_PATTERN.test(cueText) ||
    (COPULA_DEFINITION_PATTERN.test(joinNormalForms(words)) &&
      COPULA_DEFINITION_TAGS.test(words.map(({ tag }) => tag).join(' ')))
  );
}

export const ASSIGNMENT_PATTERN = createCuePattern(`
  homework, assignments?, problem sets?, worksheets?, (?:is|are|it's) due(?! to), exam, quiz, midterm,
  (?:read|review|finish|do|complete) (?:the )?(?:chapters?|pages|sections?|exercises?|problems),
  (?:for|before|by) (?:the )?next (?:week|class|lecture|lesson|time), during the week, hand in
`);

export const THESIS_PATTERN = createCuePattern(`
  (?:i|we) (?:firmly |strongly |truly )?believe, i(?:'ll| will| want to)? argue, i(?:'m| am) convinced,
  (?:my|our|the) (?:main |central |key )?(?:message|argument|thesis|claim|takeaway), i(?:'m| am) here,
  i(?: have|'ve)? come (?:here |before you )?(?:today |tonight )?to, bottom line, in conclusion,
  (?:going to|want to|like to|will|pleased to) (?:talk|speak|show|convince|report|tell you)
`);

export const CONVICTION_PATTERN = createCuePattern(`
  never, always, every, must, cannot, shall, nothing, let us, not .+ but, no \\w+ (?:is|can), greatest,
  is no
`);

export const IDEA_PATTERN = createCuePattern(`
  what if, how about, what about, why (?:not|don't we), (?:we|you|it|they) (?:also )?(?:could|might),
  could (?:also )?(?:be|have), (?:maybe|perhaps) (?:we|an?|you), we (?:should|can(?!'t)), let's try, ideas? (?:is|would|was),
  (?:an|one|another|my) (?:idea|option|possibility), suggest, propose, would be (?:nice|good|great|cool|useful|fun)
`);
