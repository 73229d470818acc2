import { opensClause } from './grammar';
import {
  countLeadingWords,
  endsWithPause,
  joinNormalForms,
  matchPhrase,
  type Word,
} from './statement';
import { createAlternation, DAY_WORDS, isNumber } from './vocabulary';

const LEAD_IN_PATTERN = new RegExp(
  `^${createAlternation(`
    and, but, or, so(?! (?:far|many|much|long)), then, okay, ok, yeah, yep, yes, alright, all right,
    anyway, also, now(?! (?:that|is)), of course, in fact, you see, because(?! of), cause, hey,
    (?:i|we) (?:just |also |do |still |really |personally )?(?:think|guess|believe|suppose|feel like)(?: that(?! (?:is|was|will|\\w+ould|might|\\w+n't|makes|sounds|works) ))?(?! (?:so|not|about|of|in) ),
    i(?: would|'d) say, the (?:other )?(?:thing|point) is(?: that)?, (?:as|like) (?:i|you|we) (?:said|mentioned),
    well(?! (?:over|under|above|below|before|after|done)), therefore, i (?:was thinking|thought)(?= (?:maybe|we could) ),
    note to self, quick note, again, as you know, that is to say, (?:scratch that|never mind)(?= (?:i|we|let)\\b), plus, to be honest, by the way, in other words, just(?= (?:i|we|the|you) ),
    (?:right|like)(?= (?:i|we|you|the|it|that|this|there|if|so|okay)(?:'\\w+)? )
  `)} `,
);

/** These open a sentence without adding to it only when a comma follows. */
const PAUSED_LEAD_IN_PATTERN = new RegExp(
  `^${createAlternation(`
    well, right, no, sure, good, great, cool, fine, perfect, sorry, look, see, like, however, nonetheless,
    first of all, first(?:ly)?, second(?:ly)?, third(?:ly)?, fourth, next, last(?:ly)?,
    finally, exactly, absolutely, thanks, thank you, for (?:example|instance), in addition,
    furthermore, moreover, indeed, one more thing, last thing, hi, hello, agreed, still, as \\S+ (?:said|mentioned),
    (?:mr|madam)[. ]\\w+, ladies and gentlemen, my (?:friends|fellow \\w+)
  `)} `,
);

const TAG_PATTERN = new RegExp(
  `(?<=^| )${createAlternation(`
    right, okay, ok, so, yeah, yes, no, well, then, though, really, anyway, please, i think, i guess,
    i suppose, you see, (?:is|was|does|do|are|did|would|wo|ca)n't (?:it|we|you|they|he|she)
  `)}$`,
);

const TRAILER_PATTERN = new RegExp(
  `(?<=^| )${createAlternation(`
    and, but, or, because, and then, (?<!(?:or|do|think|hope|did) )so, and so (?:on|forth),
    (?:or|and) (?:something|whatever|stuff|things)(?: like th(?:at|is))?, et ?cetera
  `)}$`,
);

function countTrailingWords(words: Word[], pattern: RegExp): number {
  return matchPhrase(words.slice(-5), pattern)?.phrase.length ?? 0;
}

function countLeadInWords(words: Word[]): number {
  const openingWords = words.slice(0, 8);
  const pausedCount = countLeadingWords(openingWords, PAUSED_LEAD_IN_PATTERN);
  if (endsWithPause(words[pausedCount - 1])) {
    return pausedCount;
  }
  // "Because it rained, we left" needs its first word; "Because we left" does not.
  const isReasonForMainClause =
    words[0]?.normal === 'because' &&
    words.some((word, index) => endsWithPause(word) && opensClause(words.slice(index + 1)));
  // Without its hedge, "I think it costs 40" would state a guess as a fact.
  const isGuess =
    /^i (?:think|guess|believe|suppose) /.test(joinNormalForms(openingWords)) &&
    words.some(({ normal }) => (isNumber(normal) && normal !== 'one') || DAY_WORDS.has(normal));
  return isReasonForMainClause || isGuess ? 0 : countLeadingWords(openingWords, LEAD_IN_PATTERN);
}

function countTrailerWords(words: Word[]): number {
  const tagCount = countTrailingWords(words, TAG_PATTERN);
  const isTag = tagCount > 0 && endsWithPause(words.at(-tagCount - 1));
  return isTag ? tagCount : countTrailingWords(words, TRAILER_PATTERN);
}

/** Removes conversational openings ("Okay, so I think") and endings (", right?", "or whatever"). */
export function trimClause(words: Word[]): Word[] {
  const remainingWords = words.slice(countLeadInWords(words));
  const trimmedWords = remainingWords.slice(
    0,
    remainingWords.length - countTrailerWords(remainingWords),
  );
  return trimmedWords.length === words.length ? words : trimClause(trimmedWords);
}
