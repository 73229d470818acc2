export { VoiceprintsScreen as default } from '@/voiceprints/VoiceprintsScreen';
