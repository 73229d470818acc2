import { getEnglishWords } from './english-words';
import { EPSILON_LABEL, type Fst } from './fst';
import { capitalizeText } from './word';

export const BLANK_TOKEN = '<blk>';
const WORD_START_MARKER = '▁';

// Costs are added to the model's negative log probabilities.
/** When unsure, the model prefers a blank to a token, which drops words and parts of words. */
const TOKEN_COST = -1;
/** Cancels `TOKEN_COST` for a punctuation mark or an apostrophe. */
const PUNCTUATION_COST = -TOKEN_COST;
/** Scales a word's negative log frequency. It is small because the model has learnt English too. */
const FREQUENCY_WEIGHT = 0.2;
/** About the count of the most frequent words, which cost nothing. */
const FREE_OCCURRENCE_COUNT = 1_000_000;
/** Above the cost of the rarest listed word. */
const UNLISTED_WORD_COST = 3.5;
/** Above `TOKEN_COST`, so that several listed words are cheaper than one long unlisted word. */
const UNLISTED_TOKEN_COST = -0.25;

/** Rarer entries of the word list are often misspellings. */
const MIN_OCCURRENCE_COUNT = 3;
/** A rarer word is listed in its usual case only, which keeps the graph small. */
const MIN_OCCURRENCE_COUNT_FOR_BOTH_CASES = 20;
/** The word list counts the "s" of "it's" as a word, so its counts of letters are unusable. */
const LETTER_OCCURRENCE_COUNT = 20;
const CONTRACTION_SUFFIXES = ['s', 't', 'd', 'm', 're', 've', 'll'];
const NEGATION_STEM_PATTERN =
  /^(ai|are|could|did|do|does|had|has|have|is|must|need|should|was|were|would)n$/;

interface LexiconEntry {
  spelling: string;
  cost: number;
}

/** A prefix of one or more entries, as tokens. */
interface PrefixNode {
  /** Entered by the prefix's last token, which can repeat there. */
  tokenState: number;
  /** Entered by a blank after that token. */
  blankState?: number;
  /** The part of an entry's cost that the arcs up to this node have charged. */
  chargedCost: number;
  children?: Map<string, PrefixNode>;
}

function createLexicon(): LexiconEntry[] {
  return [...getEnglishWords()].flatMap(([word, entry]) => {
    const isLetter = /^[b-hj-z]$/.test(word);
    const occurrenceCount = isLetter ? LETTER_OCCURRENCE_COUNT : entry.occurrenceCount;
    if (
      occurrenceCount < MIN_OCCURRENCE_COUNT ||
      (!isLetter && CONTRACTION_SUFFIXES.includes(word))
    ) {
      return [];
    }
    const lowerCase = NEGATION_STEM_PATTERN.test(word) ? `${word}'t` : word;
    const capitalized = capitalizeText(lowerCase);
    const usualCase = entry.isUsuallyCapitalized ? capitalized : lowerCase;
    const spellings =
      occurrenceCount >= MIN_OCCURRENCE_COUNT_FOR_BOTH_CASES
        ? [lowerCase, capitalized]
        : [usualCase];
    const cost = FREQUENCY_WEIGHT * Math.log(FREE_OCCURRENCE_COUNT / occurrenceCount);
    return spellings.map((spelling) => ({ spelling: WORD_START_MARKER + spelling, cost }));
  });
}

/** Byte-pair encoding: the model's tokens are listed in the order in which pairs are merged. */
function splitIntoTokens(spelling: string, labels: Map<string, number>): string[] {
  const tokens = spelling.split('');
  for (;;) {
    const pairs = tokens.slice(1).map((token, index) => (tokens[index] ?? '') + token);
    const ranks = pairs.map((pair) => labels.get(pair) ?? Infinity);
    const firstRank = Math.min(...ranks);
    if (firstRank === Infinity) {
      return tokens;
    }
    const pairIndex = ranks.indexOf(firstRank);
    tokens.splice(pairIndex, 2, pairs[pairIndex] ?? '');
  }
}

/**
 * Returns a graph that accepts the model's output for English text, one token or blank per frame,
 * and favours real words. Taking each frame's best token instead mixes rival spellings of a word
 * ("eararnings") and drops its unclear parts ("reirement"). `tokens` are in the model's order.
 */
export function createDecodingGraph(tokens: string[]): Fst {
  const labels = new Map(tokens.map((token, index) => [token, index + 1]));
  const fst: Fst = [];

  function addArc(state: number, token: string | null, nextState: number, cost = 0): void {
    const label = token === null ? EPSILON_LABEL : labels.get(token);
    if (label === undefined) {
      throw new RangeError(`tokens does not contain "${String(token)}"`);
    }
    fst[state]?.arcs.push({ label, cost, nextState });
  }

  function addState(repeatedToken: string, finalCost = UNLISTED_WORD_COST): number {
    const state = fst.push({ finalCost, arcs: [] }) - 1;
    addArc(state, repeatedToken, state);
    return state;
  }

  function addChild(node: PrefixNode, token: string, entryCost: number): PrefixNode {
    if (node.blankState === undefined) {
      node.blankState = addState(BLANK_TOKEN);
      addArc(node.tokenState, BLANK_TOKEN, node.blankState);
    }
    const child = { tokenState: addState(token), chargedCost: entryCost };
    for (const state of new Set([node.tokenState, node.blankState])) {
      addArc(state, token, child.tokenState, entryCost - node.chargedCost + TOKEN_COST);
    }
    node.children ??= new Map();
    node.children.set(token, child);
    return child;
  }

  /** Cheap entries go first, so that a prefix is charged the cost of its cheapest completion. */
  function addPrefixTree(entries: LexiconEntry[], startState: number, endState: number): void {
    const root: PrefixNode = { tokenState: startState, blankState: startState, chargedCost: 0 };
    for (const { spelling, cost } of entries.toSorted((left, right) => left.cost - right.cost)) {
      let node = root;
      for (const token of splitIntoTokens(spelling, labels)) {
        node = node.children?.get(token) ?? addChild(node, token, cost);
      }
      addArc(node.tokenState, null, endState, cost - node.chargedCost);
    }
  }

  /** Accepts any sequence of tokens as a word, so that names and jargon can still be spelled. */
  function addUnlistedWords(startState: number, endState: number): void {
    const innerState = addState(BLANK_TOKEN);
    addArc(innerState, null, endState);
    for (const token of tokens.filter((candidate) => /^[▁\p{L}']+$/u.test(candidate))) {
      const tokenState = addState(token);
      addArc(tokenState, null, innerState);
      if (token.startsWith(WORD_START_MARKER)) {
        addArc(startState, token, tokenState, UNLISTED_WORD_COST);
      } else {
        addArc(innerState, token, tokenState, UNLISTED_TOKEN_COST);
      }
    }
  }

  const wordStartState = addState(BLANK_TOKEN, 0);
  const wordEndState = addState(BLANK_TOKEN, 0);
  addArc(wordEndState, null, wordStartState);
  addPrefixTree(createLexicon(), wordStartState, wordEndState);
  addUnlistedWords(wordStartState, wordEndState);
  addPrefixTree(
    CONTRACTION_SUFFIXES.map((suffix) => ({ spelling: `'${suffix}`, cost: PUNCTUATION_COST })),
    wordEndState,
    wordEndState,
  );
  addPrefixTree(
    ['.', ',', '?', '!'].map((mark) => ({ spelling: mark, cost: PUNCTUATION_COST })),
    wordEndState,
    wordStartState,
  );
  return fst;
}
