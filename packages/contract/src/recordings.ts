import { MAX_RECORDING_TITLE_LENGTH } from './limits';
import { createNameSchema } from './text-fields';

export const recordingTitleSchema = createNameSchema('Enter a title.', MAX_RECORDING_TITLE_LENGTH);
