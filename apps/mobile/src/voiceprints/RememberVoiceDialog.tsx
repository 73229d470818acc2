import { useAiEngine } from '@/api/use-ai-engine';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { showToast } from '@/components/toast-store';
import { useLibrary } from '@/storage/use-library';

import { addVoiceprint, type NewVoiceprint } from './voiceprint-library';

interface RememberVoiceDialogProps {
  voiceprint: NewVoiceprint;
  onClose: () => void;
}

export function RememberVoiceDialog({ voiceprint, onClose }: RememberVoiceDialogProps) {
  const library = useLibrary();
  const aiEngine = useAiEngine();
  const { name } = voiceprint;

  async function rememberVoice() {
    await addVoiceprint(library, aiEngine, voiceprint);
    showToast(`Added ${name} to your voiceprints`);
  }

  return (
    <ConfirmDialog
      title="Remember this voice?"
      message={`Earmark can make a voiceprint from what ${name} says here, so that new transcripts show their name.`}
      confirmTitle="Remember"
      cancelTitle="Not now"
      onConfirm={rememberVoice}
      onClose={onClose}
    />
  );
}
