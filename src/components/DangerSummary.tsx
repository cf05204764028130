import type { ReactElement } from 'react';
import { DANGER_LABELS, formatVenom } from '../species/labels';
import type { Species } from '../species/schema';
import { DANGER_ICONS } from './DangerBadge';
import { Notice } from './Notice';

const NOTICE_TONES = { dangerous: 'danger', mildly_venomous: 'warning', harmless: 'success' } as const;

/** The danger level, and what a bite from the species means. */
export function DangerSummary({ species }: { species: Species }): ReactElement {
  const { dangerLevel, dangerSummary } = species;
  const venomSuffix = dangerLevel === 'dangerous' ? ` · ${formatVenom(species).toLowerCase()}` : '';
  return (
    <Notice
      tone={NOTICE_TONES[dangerLevel]}
      icon={DANGER_ICONS[dangerLevel]}
      title={DANGER_LABELS[dangerLevel] + venomSuffix}
      message={dangerSummary}
    />
  );
}
