// A worker thread does not inherit the TypeScript loader, so this entry is JavaScript and registers it.
import { register } from 'tsx/esm/api';

register();

export const { answerQuestion } = await import('./answer/answer-question');
export const { generateMindMap } = await import('./mind-map/generate-mind-map');
export const { generateOutline } = await import('./outline/generate-outline');
export const { generateSummary } = await import('./summary/generate-summary');
