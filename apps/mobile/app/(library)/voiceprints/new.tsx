export { NewVoiceprintScreen as default } from '@/voiceprints/NewVoiceprintScreen';
