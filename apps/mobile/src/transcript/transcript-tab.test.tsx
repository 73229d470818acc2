import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listActionItems } from '@/action-items/action-item-rows';
import { getRecording } from '@/storage/recording-rows';
import { bookmarks } from '@/storage/schema/recordings';
import { createSignedInPhone, enterText, pressControl, renderApp } from '@/test/render-app';
import { addTestRecording } from '@/test/test-library';
import { listVocabularyTerms } from '@/vocabulary/vocabulary-rows';

import { FAKE_SEGMENTS } from '../../../../dev/mobile/fakes/fake-ai-engine-results';
import { createRefusal } from '../../../../dev/mobile/fakes/refusal';
import { type NewSegment, saveTranscript } from './save-transcript';
import { listSegments } from './segment-rows';

async function seedRecording(segments?: NewSegment[]) {
  const { services, library } = await createSignedInPhone();
  const { database } = library;
  const { id: recordingId } = await addTestRecording(library, { title: 'Launch review' });
  if (segments) {
    await saveTranscript(database, recordingId, { language: 'en', segments });
  }
  return { services, database, recordingId, url: `/recording/${recordingId}` };
}

async function openRecording(segments?: NewSegment[]) {
  const phone = await seedRecording(segments);
  renderApp(phone.services, phone.url);
  return phone;
}

async function editLine(name: RegExp, text: string) {
  await pressControl('Edit transcript');
  await pressControl(name);
  await enterText('Text', text);
  await pressControl('Save');
}

async function enterSpeakerName(speakerLabel: string, name: string) {
  await pressControl(new RegExp(`^${speakerLabel}, talk time`));
  await pressControl('Rename or merge');
  await enterText('Speaker name', name);
}

async function enterReplacement(phrase: string, replacement: string) {
  await pressControl('Transcript options');
  await pressControl('Find and replace');
  await enterText('Find in transcript', phrase);
  await pressControl('Replace');
  await enterText('Replace with', replacement);
}

describe('transcribing', () => {
  test('acceptance check 6: a transcript has timestamps, and a tap plays from a segment', async () => {
    const { services, database, recordingId } = await openRecording();

    await pressControl('Transcribe');
    await pressControl('Speaker 1, 0:30, We decided to ship the headset in March.');

    expect(await getRecording(database, recordingId)).toMatchObject({ transcriptStatus: 'done' });
    await waitFor(() =>
      expect(services.audioPlayer.getState()).toMatchObject({
        positionMs: 30_000,
        isPlaying: true,
      }),
    );
  });

  test('acceptance check 11: a request made offline waits for the network, then runs', async () => {
    const { services } = await seedRecording();
    services.networkMonitor.setOnline(false);
    renderApp(services);
    await pressControl(/^Launch review/);
    await pressControl('Transcribe');
    await screen.findByText('Waiting for network');
    await pressControl('Done');
    await screen.findByRole('tab', { name: 'Files' });
    expect(screen.getByText('Waiting for network')).toBeOnTheScreen();

    act(() => services.networkMonitor.setOnline(true));

    expect(await screen.findByText('Transcribed')).toBeOnTheScreen();
  });

  test("sends the language that the user picks from the server's list", async () => {
    const { database, recordingId } = await openRecording();

    await pressControl('Language: English');
    await pressControl('German');
    await pressControl('Transcribe');
    await screen.findByText(FAKE_SEGMENTS[0].text);

    expect(await getRecording(database, recordingId)).toMatchObject({ language: 'de' });
  });

  test("offers the server's languages after a restart without network", async () => {
    const { services, url } = await openRecording();
    await screen.findByText('No transcript yet');
    screen.unmount();
    services.networkMonitor.setOnline(false);
    renderApp(services, url);

    await pressControl('Language: English');

    expect(await screen.findByRole('button', { name: 'German' })).toBeOnTheScreen();
  });

  test("shows the server's refusal, and Retry transcribes", async () => {
    const { services } = await openRecording();
    const refusal = createRefusal(413, 'audio_too_long', 'This recording is over 8 hours long.');
    jest.spyOn(services.aiEngine, 'submitTranscription').mockRejectedValueOnce(refusal);
    await pressControl('Transcribe');
    await screen.findByText('This recording is over 8 hours long.');

    await pressControl('Retry');

    expect(await screen.findByText(FAKE_SEGMENTS[0].text)).toBeOnTheScreen();
  });

  test('says so when the recording holds no speech', async () => {
    await openRecording([]);

    expect(await screen.findByText('No speech found')).toBeOnTheScreen();
  });

  test('asks before a new transcript replaces edits', async () => {
    await openRecording(FAKE_SEGMENTS);
    await editLine(/Acme/, 'Hello.');
    await screen.findByText('Hello.');
    await pressControl('Done editing');

    await pressControl('Transcript options');
    await pressControl('Transcribe again');
    await pressControl('English');
    await screen.findByText('Replace this transcript?');
    await pressControl('Replace');

    expect(await screen.findByText(FAKE_SEGMENTS[0].text)).toBeOnTheScreen();
  });
});

describe('reading', () => {
  test('marks the segment that is playing', async () => {
    const { services } = await openRecording(FAKE_SEGMENTS);
    await pressControl(/Acme/);
    await screen.findByRole('button', { name: 'Pause' });

    act(() => services.audioPlayer.advanceTo(16_000));

    expect(await screen.findByRole('button', { name: /budget/, selected: true })).toBeOnTheScreen();
  });

  test('opens a long transcript at the requested segment, with the query highlighted', async () => {
    const { services, database, recordingId, url } = await seedRecording(
      Array.from({ length: 500 }, (_, index) => ({
        ...FAKE_SEGMENTS[0],
        startMs: index,
        text: `Line ${index}.`,
      })),
    );
    const { id: segmentId } = (await listSegments(database, recordingId))[400];

    renderApp(services, `${url}?segmentId=${segmentId}&query=400`);

    expect(
      await screen.findByRole('button', { name: /Line 400/, selected: true }),
    ).toBeOnTheScreen();
    expect(screen.getByTestId('highlight')).toHaveTextContent('400');
  });

  test('shows a translation under its line', async () => {
    await openRecording([{ ...FAKE_SEGMENTS[0], translatedText: 'Bienvenidos.' }]);

    expect(await screen.findByText('Bienvenidos.')).toBeOnTheScreen();
  });

  test('marks the segment that holds a bookmark', async () => {
    const { services, database, recordingId, url } = await seedRecording(FAKE_SEGMENTS);
    await database.insert(bookmarks).values({ recordingId, positionMs: 20_000 });

    renderApp(services, url);

    expect(await screen.findByRole('button', { name: /0:15, bookmarked/ })).toBeOnTheScreen();
  });

  test('makes an action item from a segment', async () => {
    const { database, recordingId } = await openRecording(FAKE_SEGMENTS);

    fireEvent(await screen.findByRole('button', { name: /revised schedule/ }), 'longPress');
    await pressControl('Make action item');
    await screen.findByText('Added to action items');

    expect(await listActionItems(database, recordingId)).toMatchObject([
      { text: FAKE_SEGMENTS[3].text, startMs: 45_000 },
    ]);
  });
});

describe('editing', () => {
  test('refuses an empty line', async () => {
    await openRecording(FAKE_SEGMENTS);

    await editLine(/budget/, '  ');

    expect(await screen.findByText('Enter what was said.')).toBeOnTheScreen();
  });

  test('offers to add a corrected word to the vocabulary', async () => {
    const { database } = await openRecording(FAKE_SEGMENTS);
    await editLine(/Acme/, FAKE_SEGMENTS[0].text.replace('Acme', 'Akmé'));

    await pressControl('Add');
    await screen.findByText('Added “Akmé” to your vocabulary');

    expect(await listVocabularyTerms(database)).toEqual(['Akmé']);
  });

  test('merges two speakers and their talk time', async () => {
    await openRecording(FAKE_SEGMENTS);

    await enterSpeakerName('Speaker 2', 'Speaker 1');
    await pressControl('Merge');

    expect(
      await screen.findByRole('button', { name: 'Speaker 1, talk time 0:56' }),
    ).toBeOnTheScreen();
  });

  test('offers to remember the voice of a speaker who is named', async () => {
    const { services } = await openRecording();
    await pressControl('Transcribe');
    await enterSpeakerName('Speaker 2', 'Ben');
    await pressControl('Save');

    await pressControl('Remember');
    await screen.findByText('Added Ben to your voiceprints');

    expect(await services.aiEngine.listVoiceprints()).toMatchObject([{ name: 'Ben' }]);
  });
});

describe('find and replace', () => {
  test('steps through the matching lines', async () => {
    await openRecording(FAKE_SEGMENTS);
    await pressControl('Transcript options');
    await pressControl('Find and replace');
    await enterText('Find in transcript', 'HEADSET');

    await pressControl('Next match');

    expect(screen.getByText('Line 2 of 2')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /in March/, selected: true })).toBeOnTheScreen();
  });

  test('replaces every match and adds the replacement to the vocabulary', async () => {
    const { database } = await openRecording(FAKE_SEGMENTS);
    await enterReplacement('headset', 'HaloBand');

    await pressControl('Add to my vocabulary', 'checkbox');
    await pressControl('Replace all');

    expect(await screen.findAllByText(/HaloBand/)).toHaveLength(2);
    expect(await listVocabularyTerms(database)).toEqual(['HaloBand']);
  });

  test('undoes a replacement', async () => {
    await openRecording(FAKE_SEGMENTS);
    await enterReplacement('headset', 'HaloBand');
    await pressControl('Replace all');
    await screen.findAllByText(/HaloBand/);

    await pressControl('Undo');

    expect(await screen.findByText(FAKE_SEGMENTS[2].text)).toBeOnTheScreen();
  });
});

describe('the vocabulary list', () => {
  async function addTerm(term: string) {
    const { services } = await createSignedInPhone();
    renderApp(services, '/me');
    await pressControl('Vocabulary');
    await pressControl('Add term');
    await enterText('Name or term', term);
    await pressControl('Save');
  }

  test('adds a term', async () => {
    await addTerm('  Siobhán ');

    expect(await screen.findByRole('button', { name: 'Siobhán' })).toBeOnTheScreen();
  });

  test('removes a term', async () => {
    await addTerm('Acme');

    await pressControl('Remove Acme');

    expect(await screen.findByText('No names or terms yet')).toBeOnTheScreen();
  });
});
