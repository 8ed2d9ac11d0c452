import type { Display, Rack, Reminder, Unit } from './athlete';

// Defaults are read and never written, so a new device cannot overwrite a choice.

export const DEFAULT_DISPLAY: Display = {
  type: 'display',
  id: 'display',
  style: 'matte',
  palette: 'sand',
  weightUnit: 'kg',
};

export const NO_REMINDER: Reminder = { type: 'reminder', id: 'reminder', days: [], time: '18:00' };

export const STANDARD_RACKS: Record<Unit, Rack> = {
  kg: { type: 'rack', id: 'kg', bar: 20, plates: [25, 20, 15, 10, 5, 2.5, 1.25] },
  lb: { type: 'rack', id: 'lb', bar: 45, plates: [45, 35, 25, 10, 5, 2.5] },
};
