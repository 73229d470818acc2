import { z } from 'zod';

export const idParamsSchema = z.object({ id: z.uuid() });

export const NO_CONTENT_RESPONSE = { 204: z.undefined().describe('No content') };
