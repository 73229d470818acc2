import { foldSearchText } from '@earmark/contract/search-text';

import { formatPhrase } from '../statements/note-text';
import { endsWithPause, hasTag, isNoun, joinNormalForms, type Word } from '../statements/statement';
import { DAY_WORDS, MONTH_WORDS } from '../statements/vocabulary';

const MAX_NAME_WORD_COUNT = 4;
const ROLE_PATTERN =
  /^(?:teams?|designers?|managers?|experts?|engineers?|developers?|leads?|specialists?|assistants?|analysts?|lawyers?|accountants?|legal|marketing|finance)$/;

function isNameWord(word: Word): boolean {
  return (
    /^\p{Lu}\p{Ll}/u.test(word.text) &&
    (hasTag(word, 'PROPN') ||
      word.text === 'Will,' ||
      (word.term !== undefined &&
        endsWithPause(word) &&
        !hasTag(word, 'ADV', 'ADJ', 'INTJ', 'NUM'))) &&
    !DAY_WORDS.has(word.normal) &&
    !MONTH_WORDS.has(word.normal)
  );
}

/** Returns the run of words at the end of `words` that satisfy `isIncluded`. */
function takeLastWhile(words: Word[], isIncluded: (word: Word, index: number) => boolean): Word[] {
  return words.slice(words.findLastIndex((word, index) => !isIncluded(word, index)) + 1);
}

/** Returns the name, or names joined by "and", that `words` end with. */
export function findTrailingName(words: Word[]): Word[] {
  const name = takeLastWhile(words, (word, index) => {
    const previousWord = words[index - 1];
    if (index < words.length - 1 && endsWithPause(word)) {
      return false;
    }
    const joinsNames =
      word.normal === 'and' && previousWord !== undefined && index < words.length - 1;
    return joinsNames ? isNameWord(previousWord) : isNameWord(word);
  });
  return name.length <= MAX_NAME_WORD_COUNT ? name : [];
}

/** Returns the person or team that `subject` ends with; none if it ends with a thing. */
export function findResponsibleParty(subject: Word[], speakerLabels: string[]): Word[] {
  const subjectText = ` ${joinNormalForms(subject)}`;
  const label = speakerLabels.find((candidate) =>
    subjectText.endsWith(` ${foldSearchText(candidate)}`),
  );
  if (label) {
    return subject.slice(-label.split(' ').length);
  }
  if (ROLE_PATTERN.test(subject.at(-1)?.normal ?? '')) {
    return takeLastWhile(subject, (word) => isNoun(word) || hasTag(word, 'ADJ'));
  }
  // "Mark from sales"
  const fromIndex = subject.findLastIndex(({ normal }) => normal === 'from');
  const person = fromIndex > 0 ? subject.slice(0, fromIndex) : subject;
  const name = findTrailingName(person);
  return hasTag(person.at(-name.length - 1), 'DET', 'ADP') ? [] : name;
}

/** Returns the speaker label that `name` is a part of if there is just one, else the name itself. */
export function formatAssigneeName(name: Word[], speakerLabels: string[]): string | undefined {
  if (name.length === 0) {
    return undefined;
  }
  const matchingLabels = speakerLabels.filter((label) =>
    ` ${foldSearchText(label)} `.includes(` ${joinNormalForms(name)} `),
  );
  return matchingLabels.length === 1 ? matchingLabels[0] : formatPhrase(name);
}

/** Returns `speakerLabel`, unless it is "Speaker 1" and nobody else speaks. */
export function formatVolunteerName(
  speakerLabel: string | undefined,
  speakerLabels: string[],
): string | undefined {
  const isSoleUnnamedSpeaker =
    speakerLabels.length === 1 && /^Speaker \d+$/.test(speakerLabel ?? '');
  return speakerLabel === '' || isSoleUnnamedSpeaker ? undefined : speakerLabel;
}
