import { createLiveRequest } from './live-languages';

const GERMAN_SETTINGS = { transcriptionLanguage: 'de', translationPair: { src: 'de', dst: 'en' } };
const ENGLISH_SERVER = {
  transcriptionLanguages: ['en'],
  translationPairs: [{ src: 'en', dst: 'es' }],
};

test('replaces a remembered pair that the server no longer has', () => {
  expect(createLiveRequest('translate', GERMAN_SETTINGS, ENGLISH_SERVER)).toEqual({
    mode: 'translate',
    src: 'en',
    dst: 'es',
  });
});

test('replaces a note language that the server no longer has', () => {
  expect(createLiveRequest('note', GERMAN_SETTINGS, ENGLISH_SERVER)).toEqual({
    mode: 'note',
    src: 'en',
  });
});

test('uses the remembered pair before the capabilities have loaded', () => {
  expect(createLiveRequest('translate', GERMAN_SETTINGS, undefined)).toEqual({
    mode: 'translate',
    src: 'de',
    dst: 'en',
  });
});

test('has no translation request when the server has no pairs', () => {
  expect(
    createLiveRequest('translate', GERMAN_SETTINGS, { ...ENGLISH_SERVER, translationPairs: [] }),
  ).toBeNull();
});
