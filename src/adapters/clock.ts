import type { Clock } from '../services/clock';

export const clock: Clock = { getNow: () => new Date() };
