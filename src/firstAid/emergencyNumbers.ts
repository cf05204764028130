import type { CountryCode } from '../species/schema';

export interface EmergencyNumber {
  /** As it is shown and read out. */
  number: string;
  service: string;
}

/** Each number must be confirmed locally before a release; see docs/releasing.md. */
export const EMERGENCY_NUMBERS: Record<CountryCode, EmergencyNumber[]> = {
  ZA: [
    { number: '112', service: 'Emergency (mobile)' },
    { number: '10177', service: 'Ambulance' },
    { number: '0861 555 777', service: 'Poisons Information Helpline' },
  ],
  SZ: [
    { number: '977', service: 'Ambulance' },
    { number: '999', service: 'Police' },
  ],
  BW: [
    { number: '997', service: 'Ambulance' },
    { number: '112', service: 'Emergency (mobile)' },
  ],
  ZW: [
    { number: '999', service: 'Emergency' },
    { number: '112', service: 'Emergency (mobile)' },
  ],
  NA: [{ number: '10111', service: 'Police' }],
  LS: [{ number: '112', service: 'Emergency' }],
  MZ: [
    { number: '117', service: 'Emergency' },
    { number: '119', service: 'Emergency' },
  ],
};

export function getCallUrl(number: string): string {
  return `tel:${number.replace(/ /g, '')}`;
}
