import { MAX_VOICEPRINT_SAMPLE_SEC, SIGN_IN_CODE_LIFETIME_SEC } from '@earmark/contract/limits';

import {
  JOB_RESULT_LIFETIME_DAYS,
  SESSION_IDLE_LIFETIME_DAYS,
  UPLOAD_IDLE_LIFETIME_HOURS,
} from '../retention';
import { describeOperator, type LegalDocument, type OperatorDetails } from './legal-page';

export function createPrivacyPolicy(operator: OperatorDetails): LegalDocument {
  return {
    title: 'Privacy policy',
    sections: [
      {
        heading: 'In short',
        blocks: [
          [
            'Your recordings and transcripts are kept on your phone, not in an online library.',
            'Audio is sent to our server only to be turned into text or a voiceprint, and is then erased.',
            'No outside AI service receives your audio or text. We show no ads, run no analytics, sell no data and train no models on your content.',
          ],
          describeOperator(operator),
        ],
      },
      {
        heading: 'What is kept on your phone',
        blocks: [
          'The app stores your recordings, transcripts, translations, summaries, action items, mind maps, questions and answers, folders, vocabulary, voice samples and paired recorders. Search runs on the phone. Signing out keeps this data for your next sign-in and hides it from other accounts. A deleted recording stays in the recycle bin for 30 days unless you empty it.',
          'On an iPhone, iCloud Backup and backups to a computer include this data, under Apple’s terms. On Android, the phone’s own backup leaves out your recordings and their text, so use “Back up library” to keep a copy. You control these backups in the phone’s settings. We cannot read or erase them.',
          'Exports and library backups go only where you send them. They are not encrypted, so keep them somewhere private.',
        ],
      },
      {
        heading: 'What our server receives, and for how long',
        blocks: [
          [
            'Your account: your e-mail address, nickname and the date you joined, until you delete the account.',
            `Sign-in: codes and tokens are stored only in a scrambled (hashed) form. A code expires after ${SIGN_IN_CODE_LIFETIME_SEC / 60} minutes. A token ends when you sign out, or after ${SESSION_IDLE_LIFETIME_DAYS} days without use.`,
            `Audio to transcribe: sent when you ask for a transcript, or for each new recording if you turn on “Transcribe automatically”. It is erased when the transcription finishes, fails or is cancelled. An abandoned upload is erased after ${UPLOAD_IDLE_LIFETIME_HOURS} hours.`,
            `Transcription results: the text, speaker labels, a waveform, and a clip of up to ${MAX_VOICEPRINT_SAMPLE_SEC} seconds of each unnamed speaker, so that you can choose to remember that voice later. They are erased when your phone confirms that it has saved them, or after ${JOB_RESULT_LIFETIME_DAYS} days.`,
            'Your vocabulary: the names and terms that you add are sent with each transcription and live session so that they are spelled correctly, and are erased when it ends.',
            'Voice notes and live translation: audio and text are processed in memory while you speak and are not stored.',
            `Summaries, mind maps, chapters, suggested titles and questions: the transcript text that is needed, with speaker names, the recording’s title, date and bookmarks, and your question, is held only while the reply is prepared. Chapters and a suggested title are requested automatically after a transcription. A reply that is prepared in the background waits for your phone for up to ${JOB_RESULT_LIFETIME_DAYS} days.`,
            'Protection against abuse: we count sign-in requests by a hashed form of your network address and e-mail address, for about an hour.',
            'Technical logs: the time, kind and outcome of each request. They hold no audio, transcript text, e-mail address, code or token. The network equipment in front of the server may also log your network address.',
          ],
        ],
      },
      {
        heading: 'Voiceprints',
        blocks: [
          'To tell speakers apart, the server compares the voices within a recording. It keeps nothing from that comparison.',
          'When you add a voiceprint, the server turns the sample into a list of numbers that describes the voice, and erases the sample. It keeps those numbers, the name you gave, the sample’s length and the date, until you delete the voiceprint or your account. A voiceprint is used only to name speakers in your own recordings.',
          'A voiceprint can identify a person, and many laws treat it as biometric data. Adding one is optional. Add someone else’s voice only with their permission.',
        ],
      },
      {
        heading: 'Who else handles your data',
        blocks: [
          'Speech recognition, speaker matching and translation run on our own servers.',
          operator.hasLanguageModel
            ? 'Summaries, mind maps and answers are written by a language model that we run ourselves as part of this service. It receives the transcript text and questions described above, and no audio.'
            : 'Summaries, mind maps and answers are made by Earmark’s built-in text analysis. An operator can instead use a language model that it runs itself; this server does not.',
          'Our e-mail provider receives your address and the messages that we send you. Our hosting provider, if we use one, supplies the machines. Administrators of the server can reach data while it is stored there, and do so only to keep the service running. We disclose data to others only where the law requires it.',
        ],
      },
      {
        heading: 'Phone permissions',
        blocks: [
          [
            'Microphone: only while you record, take a voice note, translate or add a voiceprint.',
            'Notifications: to show that a recording continues in the background.',
            'Local network: to find your recorder and copy its files straight to the phone, without passing through our server.',
          ],
        ],
      },
      {
        heading: 'Your choices and rights',
        blocks: [
          'We process your data to provide the service that you ask for and to keep it secure, and voiceprints on the basis of consent, which you withdraw by deleting them. Under Me you can correct your nickname and address, back up your library, and delete voiceprints. You can export any recording.',
          'Requesting account deletion erases your account, sign-ins, voiceprints, uploads and pending results from the server at once, and then wipes the account’s data from that phone. It does not reach other phones, your exports or backups. If we back up our database, copies there last until that backup is replaced.',
          `To ask for a copy of your data, to object to or restrict its use, or if you think someone has stored your voice without permission, write to ${operator.contactEmail}. You can also complain to your data protection authority.`,
        ],
      },
      {
        heading: 'Children',
        blocks: [
          'Earmark is not meant for children under 13, or under the higher age at which your country allows someone to consent to an online service.',
        ],
      },
      {
        heading: 'Changes',
        blocks: ['When what we do with data changes, we update this page and the date at its top.'],
      },
    ],
  };
}
