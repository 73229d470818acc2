import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createWords } from './test/words';
import { createVocabularyCorrector } from './vocabulary';
import { joinWords } from './word';

function correctText(text: string, terms: string[], language = 'en'): string {
  return joinWords(createVocabularyCorrector(language, terms)(createWords(text)));
}

test.each([
  ['Kubernetes', 'we run cubernetis now', 'we run Kubernetes now'],
  ['Katherine', 'ask Catherine, please', 'ask Katherine, please'],
  ['Marc', "that is Mark's desk", "that is Marc's desk"],
  ['Ana', 'thanks Anna.', 'thanks Ana.'],
  ['Zoë', 'call Zoe today', 'call Zoë today'],
  ['Earmark', 'open ear mark now', 'open Earmark now'],
  ['OKR', 'the O K R review', 'the OKR review'],
  ['Q3', 'sales in Q three.', 'sales in Q3.'],
  ['Priya Raman', 'this is Pria Rahman speaking', 'this is Priya Raman speaking'],
  ['Tom Schwarz', 'ask Schwartz first', 'ask Schwarz first'],
])('applies the term "%s" to "%s"', (term, text, expectedText) => {
  expect(correctText(text, [term])).toBe(expectedText);
});

test.each([
  ['Will', 'we will see'],
  ['Marc', 'please mark the page'],
  ['Berner', 'on the back burner'],
  ['Toby', 'we have to by Friday'],
  ['Jane', 'see you in June'],
  ['Q3', 'sales in Q four'],
  ['OKR', 'our OKRs are late'],
  ['Noble Capital', 'we need capital'],
  ['Mary Berner', 'thank you Mary'],
])('does not apply the term "%s" to "%s"', (term, text) => {
  expect(correctText(text, [term])).toBe(text);
});

test('keeps a name that is itself a term when a similar term is listed', () => {
  expect(correctText('with Ana and Anna', ['Anna', 'Ana'])).toBe('with Ana and Anna');
});

test('does not take the words of another language for mishearings', () => {
  expect(correctText('la marca de Marco', ['Marko'], 'es')).toBe('la marca de Marko');
});

test('leaves ordinary words alone whatever characters the terms contain', () => {
  const text = 'we should have another meeting tomorrow';
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'binary', maxLength: 50 })), (terms) => {
      expect(correctText(text, terms)).toBe(text);
    }),
    { seed: 1 },
  );
});
