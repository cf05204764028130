import { getSurface, isRangeVisible } from '../maps/rangeCoverage';
import type { Account } from './accountSchema';
import type { Fault } from './fault';
import { findDuplicates } from './findDuplicates';
import { findSelfCrossing } from './findSelfCrossing';
import { getSpeciesFile } from './loadSpecies';

type FieldFault = Omit<Fault, 'file'>;

function validateLengths({ lengthMinCm, lengthAvgCm, lengthMaxCm }: Account): FieldFault[] {
  const faults: FieldFault[] = [];
  if (lengthMinCm !== null && lengthMinCm > lengthAvgCm) {
    faults.push({ field: 'lengthMinCm', message: `${lengthMinCm} exceeds lengthAvgCm (${lengthAvgCm})` });
  }
  if (lengthAvgCm > lengthMaxCm) {
    faults.push({ field: 'lengthAvgCm', message: `${lengthAvgCm} exceeds lengthMaxCm (${lengthMaxCm})` });
  }
  return faults;
}

/** A dangerous species may have `venomType: none`, because a large python injures without venom. */
function validateVenom({ dangerLevel, venomType, sections }: Account): FieldFault[] {
  const isVenomous = venomType !== 'none';
  if ((dangerLevel === 'harmless' && isVenomous) || (dangerLevel === 'mildly_venomous' && !isVenomous)) {
    return [{ field: 'venomType', message: `${venomType} contradicts dangerLevel (${dangerLevel})` }];
  }
  if (dangerLevel === 'dangerous' && isVenomous && !/antivenom/i.test(sections.venom)) {
    return [{ field: 'sections.venom', message: 'does not mention antivenom, and dangerLevel is dangerous' }];
  }
  return [];
}

function validateRange(speciesId: string, { range }: Account): FieldFault[] {
  const faults = range.flatMap((ring, ringIndex): FieldFault[] => {
    const starts = findSelfCrossing(ring)?.map(index => JSON.stringify(ring[index]));
    return starts ? [{ field: `range[${ringIndex}]`, message: `the edges from ${starts.join(' and ')} cross` }] : [];
  });
  const surface = getSurface(speciesId);
  if (!isRangeVisible(range, surface)) {
    faults.push({ field: 'range', message: `covers none of the region's ${surface}, so the map would be empty` });
  }
  return faults;
}

function validateUniqueNames(accounts: Map<string, Account>): Fault[] {
  return (['commonName', 'scientificName'] as const).flatMap(field =>
    findDuplicates([...accounts], ([, account]) => account[field].toLowerCase()).map(
      ({ item: [speciesId, account], first: [firstId] }) => ({
        file: getSpeciesFile(speciesId),
        field,
        message: `"${account[field]}" is also in ${getSpeciesFile(firstId)}`,
      }),
    ),
  );
}

export function validateAccounts(accounts: Map<string, Account>): Fault[] {
  const accountFaults = [...accounts].flatMap(([speciesId, account]) =>
    [...validateLengths(account), ...validateVenom(account), ...validateRange(speciesId, account)].map(fault => ({
      file: getSpeciesFile(speciesId),
      ...fault,
    })),
  );
  return [...accountFaults, ...validateUniqueNames(accounts)];
}
