export { VocabularyScreen as default } from '@/vocabulary/VocabularyScreen';
