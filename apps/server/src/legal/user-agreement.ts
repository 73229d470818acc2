import { describeOperator, type LegalDocument, type OperatorDetails } from './legal-page';

export function createUserAgreement(operator: OperatorDetails): LegalDocument {
  return {
    title: 'User agreement',
    sections: [
      {
        heading: 'About this agreement',
        blocks: [
          'Earmark records audio, copies files from compatible recorders, and makes transcripts, translations, summaries, mind maps and answers from them. By signing in you accept this agreement. The privacy policy explains how your data is handled.',
          describeOperator(operator),
        ],
      },
      {
        heading: 'Your account',
        blocks: [
          'You must be at least 13, and old enough in your country to accept this agreement or have a parent or guardian accept it for you. Use an e-mail address that you control. Anyone who can read that mailbox can sign in as you, so keep it secure and never share a sign-in code.',
        ],
      },
      {
        heading: 'Recording other people',
        blocks: [
          'Many places require the consent of everyone in a conversation before it is recorded, and some require written consent before a voiceprint is made. You are responsible for telling people that you are recording and for getting the consent that the law, your employer or your school requires.',
        ],
      },
      {
        heading: 'Your content',
        blocks: [
          'Your recordings and everything made from them remain yours. You allow us to process them only to provide the features that you use.',
          'Your library is kept on your phone, and we hold no copy to restore. Losing the phone, removing the app or deleting your account removes it. Use “Back up library” under Me to keep a copy.',
        ],
      },
      {
        heading: 'Automatic results can be wrong',
        blocks: [
          'Transcripts, speaker names, translations, summaries, action items and answers are made by software. They can mishear, leave things out, or attribute words to the wrong person. Check the audio before you quote someone or make a medical, legal, financial or other important decision. Do not use a voiceprint as proof of identity.',
        ],
      },
      {
        heading: 'Acceptable use',
        blocks: [
          'You agree not to:',
          [
            'record, identify or monitor people unlawfully, or use Earmark to harass anyone;',
            'process content that you have no right to use;',
            'try to reach another person’s account or data;',
            'disrupt the service or get around its limits on file size, duration and number of requests.',
          ],
        ],
      },
      {
        heading: 'Availability and liability',
        blocks: [
          'Recording, playback, file management and search work without a network. Other features need our server, which may be interrupted, changed or withdrawn. Recorders made by others are covered by their makers’ terms.',
          'As far as the law allows, Earmark is provided as it is, without warranties, and we are not liable for lost recordings, errors in automatic results, or indirect loss. Nothing here limits liability that cannot be limited by law, or your rights as a consumer.',
        ],
      },
      {
        heading: 'Ending this agreement',
        blocks: [
          'You can end it at any time with “Request account deletion” under Me. Deletion cannot be undone. We may close an account that breaks this agreement or the law.',
        ],
      },
      {
        heading: 'Credits',
        blocks: [
          'Earmark uses NVIDIA’s Parakeet, FastConformer and TitaNet models, Silero VAD, and Mozilla’s Bergamot translation models, each under its maker’s licence. Their makers do not endorse Earmark and receive none of your data.',
        ],
      },
      {
        heading: 'Changes',
        blocks: [
          'When this agreement changes, we update this page and the date at its top. If you do not accept a change, stop using Earmark and delete your account.',
        ],
      },
    ],
  };
}
