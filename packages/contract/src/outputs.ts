import * as z from 'zod';

export const Uuid = z.string().meta({ format: 'uuid' });
export const Timestamp = z
  .string()
  .describe('An ISO 8601 moment, such as 2027-01-07T09:30:00.000Z.');
export const Sar = z.string().describe('Riyals with two decimals, such as "1200.00".');
